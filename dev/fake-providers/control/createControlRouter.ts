import { randomUUID } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import { unescape } from 'node:querystring';
import { setTimeout } from 'node:timers/promises';

import { Router, type Request } from 'express';

import { faultSchema, requestFilterSchema, type Fault, type RequestFilter } from './Fault';

const MAX_LOGGED_REQUEST_COUNT = 20_000;

function describeRequest(request: Request): string {
  const url = unescape(request.originalUrl.replaceAll('+', ' '));
  return request.body ? `${url} ${JSON.stringify(request.body)}` : url;
}

function matchesFilter(description: string, { provider, includes = '' }: RequestFilter): boolean {
  return (!provider || description.startsWith(`/${provider}/`)) && description.includes(includes);
}

/** Serves `/control`, then logs every other request and applies the first fault that matches it. */
export function createControlRouter(): Router {
  const faultsById = new Map<string, Fault>();
  const requestLog: string[] = [];
  const router = Router();

  router.post('/control/faults', (request, response) => {
    const { data: fault, error } = faultSchema.safeParse(request.body);
    if (!fault) return void response.status(400).json(error.issues);
    const faultId = randomUUID();
    faultsById.set(faultId, fault);
    response.status(201).json({ faultId });
  });

  router.delete('/control/faults{/:faultId}', (request, response) => {
    if (request.params.faultId) faultsById.delete(request.params.faultId);
    else faultsById.clear();
    response.sendStatus(204);
  });

  router.get('/control/requests', (request, response) => {
    const { data: filter, error } = requestFilterSchema.safeParse(request.query);
    if (!filter) return void response.status(400).json(error.issues);
    response.json(requestLog.filter((description) => matchesFilter(description, filter)));
  });

  router.use(async (request, response, next) => {
    const description = describeRequest(request);
    if (requestLog.push(description) > MAX_LOGGED_REQUEST_COUNT) requestLog.shift();

    const match = [...faultsById].find(([, fault]) => matchesFilter(description, fault));
    if (!match) return next();
    const [faultId, fault] = match;
    if (fault.requestCount !== undefined && --fault.requestCount === 0) faultsById.delete(faultId);
    // An unreferenced timer does not delay the exit of the process.
    if (fault.delayMs) await setTimeout(fault.delayMs, undefined, { ref: false });
    if (!fault.status) return next();
    if (fault.retryAfterSeconds !== undefined) response.set('Retry-After', String(fault.retryAfterSeconds));
    response.status(fault.status).json({ status: fault.status, message: STATUS_CODES[fault.status] });
  });

  return router;
}
