import { getAiredDate } from '@mitacho/core/library/completionDate';

import type { EditTarget } from './entryEditorSlice';
import { selectMetadata } from '../metadata/metadataSelectors';
import type { RootState } from '../storeTypes';

export function getTitleContext(state: RootState, target: EditTarget) {
  const anime = target.anime ?? selectMetadata(state, target.animeId);
  return {
    animeId: target.animeId,
    episodesTotal: anime?.episodesTotal ?? null,
    airedDate: anime && getAiredDate(anime),
  };
}
