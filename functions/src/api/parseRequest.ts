import { z } from 'zod';

import { animeIdSchema } from '@mitacho/core/primitives';

import { HttpError } from './HttpError';

const animeIdParametersSchema = z.object({
  animeId: z
    .string()
    .regex(/^[1-9]\d*$/, 'Expected a positive integer')
    .transform(Number)
    .pipe(animeIdSchema),
});

/** @throws HttpError with status 400, naming the first invalid parameter of `input`. */
export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new HttpError('invalid-request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/** @param parameters The `request.params` of a route whose path has `:animeId`. */
export function parseAnimeIdParameter(parameters: unknown): number {
  return parseRequest(animeIdParametersSchema, parameters).animeId;
}
