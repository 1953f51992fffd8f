import { join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '../..');
export const DEV_APP_DIRECTORY = join(REPOSITORY_ROOT, 'dev/app');
export const CACHE_DIRECTORY = join(REPOSITORY_ROOT, '.cache');

/** Holds the generated Firebase configuration, web export and logs of one stack. */
export function getStackDirectory(portOffset: number): string {
  return join(CACHE_DIRECTORY, `stack-${portOffset}`);
}

/** Outside `CACHE_DIRECTORY`, because the Firebase CLI watches no path that contains a dot directory. */
export function getFunctionsDirectory(portOffset: number): string {
  return join(REPOSITORY_ROOT, 'dev/functions/dist', `stack-${portOffset}`);
}
