import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { jikanRecordSchema, type JikanRecord } from './JikanRecord';
import { OperatorError } from '../../../functions/src/OperatorError';

const responseBodySchema = z.object({ data: jikanRecordSchema });

function readLines(filePath: string): string[] {
  try {
    const bytes = readFileSync(filePath);
    return new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).split('\n');
  } catch (error) {
    throw new OperatorError(`Cannot read the catalogue file ${filePath} (${String(error)}).`);
  }
}

/** @param filePath A `.jsonl` or `.jsonl.gz` file with one `/anime/{id}/full` response body on each line. */
export function readCatalogueFile(filePath: string): JikanRecord[] {
  const records = readLines(filePath).flatMap((line, lineIndex) => {
    try {
      return line.trim() ? responseBodySchema.parse(JSON.parse(line)).data : [];
    } catch {
      throw new OperatorError(
        `Line ${lineIndex + 1} of ${filePath} is not an /anime/{id}/full response body.`,
      );
    }
  });
  if (records.length === 0) throw new OperatorError(`The catalogue file ${filePath} has no records.`);
  return records;
}
