import type { ErrorRequestHandler } from 'express';

import { HttpError } from './HttpError';
import { logError, logWarning } from '../logger';
import { ProviderError } from '../providers/ProviderError';

function convertProviderError(error: ProviderError): HttpError {
  logWarning('Provider request failed', error);
  return error.kind === 'rate-limited'
    ? new HttpError('rate-limited', error.message, error.retryAfterSeconds ?? 1)
    : new HttpError('provider-failed', error.message);
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ProviderError) return convertProviderError(error);
  // Express and its body parser mark the errors that a client caused with a 4xx `status`.
  const status = error instanceof Object && 'status' in error ? error.status : undefined;
  if (status === 413) return new HttpError('payload-too-large', 'body: Exceeds the size limit');
  if (status === 400 || status === 415)
    return new HttpError('invalid-request', 'The path encoding or the JSON body is malformed');
  logError('Request failed', error);
  return new HttpError('unavailable', 'The service is temporarily unavailable');
}

/** Answers every error itself: the default handler of Express would log its message. */
export const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const { status, code, message, retryAfterSeconds } = convertToHttpError(error);
  if (response.headersSent) return void response.destroy();
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).set('Cache-Control', 'no-store').type('json').json({ error: { code, message } });
};
