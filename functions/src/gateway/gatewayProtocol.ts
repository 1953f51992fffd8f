import { z } from 'zod';

import { PROVIDER_NAMES } from '../config';
import { PROVIDER_ERROR_KINDS } from '../providers/ProviderError';

const providerNameSchema = z.enum(PROVIDER_NAMES);
const errorKindSchema = z.enum(PROVIDER_ERROR_KINDS);
const errorDetailsSchema = z.object({ status: z.int(), retryAfterSeconds: z.number() }).partial();

export const gatewayRequestSchema = z
  .object({
    query: z.record(z.string(), z.union([z.string(), z.number()])),
    body: z.looseObject({}),
    headers: z.record(z.string(), z.string()),
    priority: z.number(),
    maxQueueWaitMs: z.number(),
    timeoutMs: z.int().positive(),
    rateLimitStatuses: z.array(z.int()),
    blockStatuses: z.array(z.int()),
    maxResponseBytes: z.int(),
  })
  .partial()
  // Without the slash, `path` could extend the host name of the provider's base URL.
  .extend({ provider: providerNameSchema, path: z.string().startsWith('/') });

/** A provider's failure also has status 200, which distinguishes it from a failure of the gateway. */
export const gatewayResponseSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ error: errorDetailsSchema.extend({ kind: errorKindSchema }) }),
]);

export const gatewayHealthSchema = z.partialRecord(
  providerNameSchema,
  errorDetailsSchema.extend({
    state: z.enum(['unknown', 'ok', 'failing', 'paused']),
    errorKind: errorKindSchema.optional(),
  }),
);

export type GatewayRequest = z.infer<typeof gatewayRequestSchema>;
export type GatewayResponse = z.infer<typeof gatewayResponseSchema>;
