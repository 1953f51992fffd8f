import { Router } from 'express';
import { LRUCache } from 'lru-cache';

import { getHealthReport, type HealthContext, type HealthReport } from './getHealthReport';

/** The endpoint is public, so its Firestore reads must not grow with its requests. */
const REPORT_MAX_AGE_MS = 10_000;

export function createHealthRouter(context: HealthContext): Router {
  const reports = new LRUCache<string, HealthReport>({
    max: 1,
    ttl: REPORT_MAX_AGE_MS,
    fetchMethod: () => getHealthReport(context),
  });
  return Router().get('/health', async (_request, response) => {
    const report = await reports.forceFetch('report');
    response.status(report.isHealthy ? 200 : 503).json(report);
  });
}
