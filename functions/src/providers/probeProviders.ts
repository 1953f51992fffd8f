import { groupBy } from 'es-toolkit';

import type { FunctionsConfig } from '../config';
import { createProbes, type Probe } from './createProbes';

export interface ProbeResult {
  source: Probe[0];
  method: string;
  outcome: 'ok' | 'failed' | 'skipped';
  detail: string;
}

async function runProbe([source, countItems]: Probe): Promise<Pick<ProbeResult, 'outcome' | 'detail'>> {
  const itemCount = await countItems().catch((error: Error) => error);
  if (itemCount === undefined) {
    const variableName = source === 'idTable' ? 'ID_TABLE_URL' : `${source.toUpperCase()}_BASE_URL`;
    return { outcome: 'skipped', detail: `${variableName} is not set` };
  }
  if (typeof itemCount !== 'number') return { outcome: 'failed', detail: itemCount.message };
  return { outcome: itemCount > 0 ? 'ok' : 'failed', detail: `itemCount=${itemCount}` };
}

async function runInSequence(probes: [method: string, probe: Probe][]): Promise<ProbeResult[]> {
  const results: ProbeResult[] = [];
  for (const [method, probe] of probes)
    results.push({ source: probe[0], method, ...(await runProbe(probe)) });
  return results;
}

/** Sends each kind of query through the adapter that the functions use, one at a time for each source. */
export async function probeProviders(config: FunctionsConfig): Promise<ProbeResult[]> {
  const probes = Object.values(createProbes(config)).flatMap((probesByMethod) =>
    Object.entries(probesByMethod),
  );
  const probesBySource = groupBy(probes, ([, [source]]) => source);
  return (await Promise.all(Object.values(probesBySource).map(runInSequence))).flat();
}
