import type { NetworkLogRecord, RequestPurpose } from '@/services/networkLog';

export interface RequestGroup {
  /** The id of the oldest record, which stays the same when a newer one joins the group. */
  id: number;
  purpose: RequestPurpose;
  host: string;
  lastSentAtMs: number;
  records: NetworkLogRecord[];
}

/** A link to another app has no server, so it is named by its scheme. */
function getHost(url: string): string {
  try {
    const { protocol, host } = new URL(url);
    return protocol.startsWith('http') ? host : protocol;
  } catch {
    // The catalogue's links are not always well-formed.
    return url;
  }
}

/** Joins consecutive `records` (newest first) that have the same purpose and host. */
export function groupRequests(records: readonly NetworkLogRecord[]): RequestGroup[] {
  const groups: RequestGroup[] = [];
  for (const record of records) {
    const { id, purpose, sentAtMs } = record;
    const host = getHost(record.url);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.purpose === purpose && lastGroup.host === host) {
      lastGroup.id = id;
      lastGroup.records.push(record);
    } else {
      groups.push({ id, purpose, host, lastSentAtMs: sentAtMs, records: [record] });
    }
  }
  return groups;
}
