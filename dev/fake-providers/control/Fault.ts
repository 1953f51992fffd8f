import { z } from 'zod';

/** Selects requests to the fake provider server. */
export const requestFilterSchema = z.object({
  /** The first path segment. */
  provider: z
    .enum(['catalogue', 'community', 'broadcast', 'encyclopedia', 'music', 'covers', 'audio'])
    .optional(),
  /** A substring of the path, the decoded query or the JSON body. */
  includes: z.string().optional(),
});

export const faultSchema = z.strictObject({
  ...requestFilterSchema.shape,
  /** Without a status, the request is answered normally after `delayMs`. */
  status: z.int().min(400).max(599).optional(),
  retryAfterSeconds: z.int().min(0).optional(),
  delayMs: z.int().min(0).max(600_000).optional(),
  /** The number of requests after which the fault ends. The default is no limit. */
  requestCount: z.int().positive().optional(),
});

export type RequestFilter = z.infer<typeof requestFilterSchema>;
export type Fault = z.infer<typeof faultSchema>;
