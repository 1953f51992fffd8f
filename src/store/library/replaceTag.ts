import { hasTag } from '@mitacho/core/library/libraryFilter';

import { editEntries } from './editEntries';
import { selectEntries } from './librarySelectors';
import type { AppThunk } from '../storeTypes';

/** Renames `tag` on every title, or removes it when `newTag` is null. An existing name merges the two tags. */
export function replaceTag(tag: string, newTag: string | null): AppThunk {
  return (dispatch, getState) => {
    const targets = selectEntries(getState()).filter((entry) => hasTag(entry, tag));
    dispatch(
      editEntries(targets, { type: 'tags', addedTags: newTag === null ? [] : [newTag], removedTags: [tag] }),
    );
  };
}
