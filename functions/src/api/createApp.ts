import compression from 'compression';
import express, { type Express, type RequestHandler, type Router } from 'express';

import { handleError } from './handleError';
import { HttpError } from './HttpError';
import { restrictOrigins } from './restrictOrigins';

export const MAX_BODY_BYTES = 16_384;

const setDefaultHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

// Cloud Functions parses the body before the app runs, so the limit of `express.json` does not apply there.
const limitParsedBodySize: RequestHandler = (request, _response, next) => {
  const rawBody = 'rawBody' in request ? request.rawBody : undefined;
  if (Buffer.isBuffer(rawBody) && rawBody.length > MAX_BODY_BYTES)
    throw new HttpError('payload-too-large', 'body: Exceeds the size limit');
  next();
};

const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError('not-found', 'No endpoint has this method and path');
};

/** Wraps `routers` in the middleware that every HTTP function shares. */
export function createApp(routers: Router[], webOrigins: string[] = []): Express {
  const app = express();
  app.disable('x-powered-by');
  // A client would send a validator back, which a server could use as an identifier.
  app.disable('etag');
  app.use(
    restrictOrigins(webOrigins),
    compression(),
    setDefaultHeaders,
    limitParsedBodySize,
    express.json({ limit: MAX_BODY_BYTES }),
    ...routers,
    rejectUnknownRoute,
    handleError,
  );
  return app;
}
