import { join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '../..');
export const DEV_APP_DIRECTORY = join(REPOSITORY_ROOT, 'dev/app');
export const CACHE_DIRECTORY = join(REPOSITORY_ROOT, '.cache');

/** Holds the generated Firebase configuration, functions bundle, web export and logs of one stack. */
export function getStackDirectory(portOffset: number): string {
  return join(CACHE_DIRECTORY, `stack-${portOffset}`);
}

export function getFunctionsDirectory(portOffset: number): string {
  return join(getStackDirectory(portOffset), 'functions');
}
