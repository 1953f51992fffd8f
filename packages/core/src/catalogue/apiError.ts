import { z } from 'zod';

export const API_ERROR_CODES = [
  'invalid-request',
  'not-found',
  'payload-too-large',
  'rate-limited',
  'provider-failed',
  'provider-not-configured',
  'unavailable',
] as const;

export const apiErrorResponseSchema = z.object({
  error: z.object({ code: z.enum(API_ERROR_CODES), message: z.string() }),
});

export type ApiErrorCode = (typeof API_ERROR_CODES)[number];
