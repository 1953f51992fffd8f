import { z } from 'zod';

import { timestampSchema } from '@mitacho/core/primitives';

export const restorePointSummarySchema = z.object({
  /** A `daily` point follows the library until its day ends. Every other precedes the operation that it names. */
  reason: z.enum(['daily', 'import', 'join', 'bulkRemoval', 'restore']),
  createdAt: timestampSchema,
  /** Without tombstones. */
  entryCount: z.int(),
  byteCount: z.int(),
});

export type RestorePoint = z.infer<typeof restorePointSummarySchema> & { key: string };
export type RestorePointReason = RestorePoint['reason'];
