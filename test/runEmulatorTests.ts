import { getAddresses, getEmulatorEnvironment, PORT_OFFSETS } from '../dev/stack/addresses';
import { readPortOffset } from '../dev/stack/readPortOffset';
import { runInScope } from '../dev/stack/runInScope';
import { runProcess } from '../dev/stack/runProcess';
import { startBackend } from '../dev/stack/startBackend';

/** Uses the backend of a running `npm run dev` instead of starting one. Jest gets the other arguments. */
const ATTACH_FLAG = '--attach';

runInScope(async (scope) => {
  const shouldAttach = process.argv.includes(ATTACH_FLAG);
  const jestArguments = process.argv.slice(2).filter((argument) => argument !== ATTACH_FLAG);
  const portOffset = readPortOffset(shouldAttach ? PORT_OFFSETS.dev : PORT_OFFSETS.emulatorTests);
  if (!shouldAttach) await startBackend(scope, { portOffset });

  // The test files share one database and one provider server, so they run one at a time.
  process.exitCode = await runProcess(
    scope,
    ['jest', '--selectProjects', 'emulator', '--runInBand', ...jestArguments],
    {
      env: { ...getEmulatorEnvironment(getAddresses(portOffset)), DEV_PORT_OFFSET: String(portOffset) },
    },
  );
});
