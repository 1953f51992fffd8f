import { getAddresses, PORT_OFFSETS } from '../../../dev/stack/addresses';
import { readPortOffset } from '../../../dev/stack/readPortOffset';

const runningAppUrl = process.env.E2E_APP_URL;
const addresses = getAddresses(
  readPortOffset(runningAppUrl ? PORT_OFFSETS.dev : PORT_OFFSETS.browserTests),
  'localhost',
);

/** The stack under test: the one of `npm run dev` if E2E_APP_URL is set, otherwise one of its own. */
export const stack = {
  ...addresses,
  appUrl: runningAppUrl || `http://localhost:${addresses.ports.app}`,
  isAlreadyRunning: Boolean(runningAppUrl),
};
