import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useStore';
import { clearCachedData } from '@/storage/persistence/removeLocalData';

import { useHistoryReset } from './useHistoryReset';

type Phase = 'idle' | 'clearing' | 'cleared' | 'clearFailed' | 'confirmingErasure' | 'erased';

export function useDataActions(onDataRemoved: () => void) {
  const dispatch = useAppDispatch();
  const resetHistory = useHistoryReset();
  const [phase, setPhase] = useState<Phase>('idle');

  return {
    phase,
    clearCaches: () => {
      setPhase('clearing');
      void dispatch(clearCachedData())
        .then(
          () => setPhase('cleared'),
          () => setPhase('clearFailed'),
        )
        .then(onDataRemoved);
    },
    openEraseDialog: () => setPhase('confirmingErasure'),
    // A failed erasure may have removed part of the data.
    closeEraseDialog: () => {
      setPhase('idle');
      onDataRemoved();
    },
    handleErased: () => {
      setPhase('erased');
      resetHistory();
      onDataRemoved();
    },
  };
}
