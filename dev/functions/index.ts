import { createFunctions } from '../../functions/src/createFunctions';

// The start script writes the providers' addresses and tokens to `.env.local` beside this bundle.
// No secret is declared, because the emulator would request it from Secret Manager.
module.exports = createFunctions({ environment: process.env });
