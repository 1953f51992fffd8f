/** The limit is per purpose, so that scrolling past covers does not evict the searches from the log. */
export const MAX_RECORD_COUNT_PER_PURPOSE = 100;

export type RequestPurpose =
  | 'search'
  | 'searchFacets'
  | 'popularAnime'
  | 'season'
  | 'metadata'
  | 'cover'
  | 'detail'
  | 'previewLookup'
  | 'previewAudio'
  | 'schedule'
  | 'link'
  | 'syncSignIn'
  | 'syncRead'
  | 'syncWrite'
  | 'syncCode'
  | 'syncDeletion';

export interface OutgoingRequest {
  purpose: RequestPurpose;
  method: 'GET' | 'POST';
  url: string;
  body?: string;
}

export interface NetworkLogRecord extends OutgoingRequest {
  id: number;
  sentAtMs: number;
}

/** The recent requests, newest first. Held in memory only. */
export interface NetworkLog {
  recordRequest: (request: OutgoingRequest) => void;
  getRecords: () => readonly NetworkLogRecord[];
  /** Includes the requests whose records were evicted. */
  getRequestCount: () => number;
  clearRecords: () => void;
  subscribe: (listener: () => void) => () => void;
}

export function createNetworkLog(): NetworkLog {
  const listeners = new Set<() => void>();
  let records: readonly NetworkLogRecord[] = [];
  let requestCount = 0;

  function setRecords(nextRecords: NetworkLogRecord[]) {
    records = nextRecords;
    listeners.forEach((listener) => listener());
  }

  return {
    recordRequest(request) {
      requestCount += 1;
      const oldestRecord = records.filter(({ purpose }) => purpose === request.purpose)[
        MAX_RECORD_COUNT_PER_PURPOSE - 1
      ];
      const keptRecords = records.filter((record) => record !== oldestRecord);
      setRecords([{ ...request, id: requestCount, sentAtMs: Date.now() }, ...keptRecords]);
    },
    getRecords: () => records,
    getRequestCount: () => requestCount,
    clearRecords() {
      requestCount = 0;
      setRecords([]);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
