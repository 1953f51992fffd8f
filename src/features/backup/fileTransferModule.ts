import { createLazyModule } from '@/components/createLazyModule';

/** Keeps the gzip and XML libraries and the import dialogs out of the first screen's bundle. */
export const fileTransferModule = createLazyModule(() => import('./fileTransfer'));
