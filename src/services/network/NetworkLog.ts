export const MAX_NETWORK_LOG_LENGTH = 200;

export type RequestPurpose =
  | 'search'
  | 'searchFacets'
  | 'popularAnime'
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
  clearRecords: () => void;
  subscribe: (listener: () => void) => () => void;
}

export function createNetworkLog(): NetworkLog {
  const listeners = new Set<() => void>();
  let records: readonly NetworkLogRecord[] = [];
  let lastId = 0;

  function setRecords(nextRecords: NetworkLogRecord[]) {
    records = nextRecords;
    listeners.forEach((listener) => listener());
  }

  return {
    recordRequest(request) {
      lastId += 1;
      setRecords(
        [{ ...request, id: lastId, sentAtMs: Date.now() }, ...records].slice(0, MAX_NETWORK_LOG_LENGTH),
      );
    },
    getRecords: () => records,
    clearRecords: () => setRecords([]),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
