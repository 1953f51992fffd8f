import { createFormatters } from '@/i18n/createFormatters';

import { createLanguageHook } from './createLanguageHook';

export const useFormatters = createLanguageHook(createFormatters);
