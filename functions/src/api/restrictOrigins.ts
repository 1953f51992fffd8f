import cors from 'cors';
import type { Request, RequestHandler } from 'express';

import { HttpError } from './HttpError';

const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

/** Refuses the requests of web pages outside `webOrigins`. The phone apps send no `Origin`. */
export function restrictOrigins(webOrigins: string[]): RequestHandler {
  return cors<Request>(({ headers: { origin } }, applyOptions) => {
    if (origin && !webOrigins.includes(origin))
      return applyOptions(new HttpError('invalid-request', 'Origin: Not listed in WEB_ORIGINS'));
    applyOptions(null, {
      // A CDN that ignores `Vary` serves a phone's response to the web app, so that one has the header too.
      origin: origin ?? webOrigins[0] ?? false,
      methods: ['GET', 'POST'],
      allowedHeaders: ['Content-Type'],
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  });
}
