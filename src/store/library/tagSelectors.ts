import { createSelector } from '@reduxjs/toolkit';

import { countTags } from '@mitacho/core/library/tags';

import { selectEntries } from './librarySelectors';

export const selectTagCounts = createSelector([selectEntries], countTags);
