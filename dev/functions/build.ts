import { buildDevFunctions } from './buildDevFunctions';
import { runScript } from '../../functions/scriptSupport';
import { PORT_OFFSETS } from '../stack/addresses';
import { readPortOffset } from '../stack/readPortOffset';

runScript(async () => {
  await buildDevFunctions(readPortOffset(PORT_OFFSETS.dev));
  console.log('Rebuilt the functions. A running emulator reloads them within a few seconds.');
});
