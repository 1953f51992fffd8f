import { parse, v5 } from 'uuid';

/** Stored documents are keyed by ids in this namespace, so the value must never change. */
const ENTRY_ID_NAMESPACE = parse('6f1c3a52-9d0e-4b7a-8c55-2e41d7b9a6f3');

/** Returns a name-based uuid, so that one title is one entry on every phone. */
export function createEntryId(animeId: number): string {
  return v5(String(animeId), ENTRY_ID_NAMESPACE);
}
