import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import { inspect } from 'node:util';

import { escapeRegExp } from 'es-toolkit';

/** Formats `error`, with each position in the bundle `bundleName` replaced by its source position. */
export function formatBundleError(error: unknown, bundleName: string, sourceMapPath: string): string {
  const sourceMap = new SourceMap(JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMapPayload);
  const positionPattern = new RegExp(`${escapeRegExp(bundleName)}:(\\d+):(\\d+)`, 'g');
  return inspect(error).replace(positionPattern, (position, line: string, column: string) => {
    const origin = sourceMap.findOrigin(Number(line), Number(column));
    return 'fileName' in origin ? `${origin.fileName}:${origin.lineNumber}` : position;
  });
}
