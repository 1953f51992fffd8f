import { getPorts } from './addresses';
import { DEV_APP_DIRECTORY } from './paths';
import type { Scope } from './runInScope';
import { runProcess } from './runProcess';
import { waitUntil } from './waitUntil';
import { OperatorError } from '../../functions/src/OperatorError';
import { getExpoEnvironment } from '../toolEnvironment';

/** Requests the page and its scripts, so that Metro has bundled them before a browser asks. */
async function requestWebBundle(appUrl: string): Promise<boolean> {
  const html = await (await fetch(appUrl)).text();
  for (const [, scriptPath = ''] of html.matchAll(/<script src="(\/[^"]+)"/g))
    await (await fetch(`${appUrl}${scriptPath}`)).arrayBuffer();
  return true;
}

/** Starts the Expo dev server for `dev/app`. */
export async function startExpo(scope: Scope, portOffset: number, lanHost?: string): Promise<void> {
  const { app: port } = getPorts(portOffset);
  void runProcess(
    scope,
    ['expo', 'start', DEV_APP_DIRECTORY, '--port', String(port), lanHost ? '--lan' : '--localhost'],
    { env: getExpoEnvironment(lanHost) },
  ).then(() => scope.reportFailure(new OperatorError('The Expo dev server exited.')));
  await waitUntil(() => requestWebBundle(`http://localhost:${port}`), 'the Expo dev server');
}
