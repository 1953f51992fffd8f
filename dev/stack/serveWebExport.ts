import { join } from 'node:path';

import express from 'express';

import { getPorts } from './addresses';
import { DEV_APP_DIRECTORY, getStackDirectory } from './paths';
import type { Scope } from './runInScope';
import { runProcess } from './runProcess';
import { serveHttp } from './serveHttp';
import { OperatorError } from '../../functions/src/OperatorError';
import { addServiceWorker } from '../../web/addServiceWorker';
import { TOOL_ENVIRONMENT } from '../toolEnvironment';

async function exportWebApp(scope: Scope, outputDirectory: string): Promise<void> {
  const outputLines: string[] = [];
  const exitCode = await runProcess(
    scope,
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: DEV_APP_DIRECTORY,
      env: TOOL_ENVIRONMENT,
      onOutputLine: (line) => outputLines.push(line),
    },
  );
  if (exitCode !== 0) throw new OperatorError(`The web export failed:\n${outputLines.join('\n')}`);
}

export function createWebExportApp(outputDirectory: string) {
  return express()
    .use(express.static(outputDirectory))
    .use(['/_expo', '/assets'], (_request, response) => response.sendStatus(404))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
}

/** Exports `dev/app` for the web in production mode, and serves the files without compression. */
export async function serveWebExport(scope: Scope, portOffset: number): Promise<void> {
  const outputDirectory = join(getStackDirectory(portOffset), 'web');
  console.log('Exporting the web app…');
  await exportWebApp(scope, outputDirectory);
  await addServiceWorker(outputDirectory);
  await serveHttp(scope, createWebExportApp(outputDirectory), getPorts(portOffset).app);
}
