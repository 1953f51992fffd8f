import { getAddresses, PORT_OFFSETS } from '../dev/stack/addresses';
import { readPortOffset } from '../dev/stack/readPortOffset';

/** The addresses of the backend that `npm run test:emulator` runs the tests against. */
export const emulatorStack = getAddresses(readPortOffset(PORT_OFFSETS.emulatorTests));
