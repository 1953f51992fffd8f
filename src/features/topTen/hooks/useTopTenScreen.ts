import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';

import { useRankedTitles } from '@/hooks/useRankedTitles';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { setTopTen } from '@/store/library/topTen';
import { moveRankedId } from '@mitacho/core/library/topTen';

export function useTopTenScreen() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const rankedTitles = useRankedTitles();
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const rankedIds = rankedTitles.map(({ animeId }) => animeId);
  const previewIds = drag ? moveRankedId(rankedIds, drag.fromIndex, drag.toIndex) : rankedIds;

  function getRowProps(index: number) {
    const getTargetIndex = (rowOffset: number) => clamp(index + rowOffset, 0, rankedIds.length - 1);
    return {
      previewRank: previewIds.findIndex((animeId) => animeId === rankedIds[index]) + 1,
      isLast: index === rankedIds.length - 1,
      isDragged: drag?.fromIndex === index,
      onDrag: (rowOffset: number) => {
        const toIndex = getTargetIndex(rowOffset);
        if (toIndex === drag?.toIndex) return;
        haptics.playImpact();
        setDrag({ fromIndex: index, toIndex });
      },
      onMove: (rowOffset: number) => {
        setDrag(null);
        const toIndex = getTargetIndex(rowOffset);
        if (toIndex !== index) dispatch(setTopTen(moveRankedId(rankedIds, index, toIndex)));
      },
    };
  }

  return { rankedTitles, isDragging: drag !== null, getRowProps };
}
