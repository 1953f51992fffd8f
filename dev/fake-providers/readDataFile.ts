import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { z } from 'zod';

/** Reads a JSON Lines file of the `data` directory. */
export function readDataFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const lines = readFileSync(join(__dirname, 'data', fileName), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => rowSchema.parse(JSON.parse(line)));
}
