import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { MAX_RECENT_CHANGE_COUNT, selectRecentChanges } from '@/store/undo/recentChangesSlice';
import { undoChange } from '@/store/undo/undoChange';
import type { RevertOutcome } from '@mitacho/core/library/revertChange';

import { RecentChangeRow } from './RecentChangeRow';

export function RecentChangesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // An undone row stays until the sheet closes, so that the next row's Undo never moves under the finger.
  const [changes] = useState(useAppSelector(selectRecentChanges));
  const [outcomeById, setOutcomeById] = useState<Record<number, RevertOutcome>>({});

  function handleUndo(changeId: number) {
    const outcome = dispatch(undoChange(changeId));
    if (!outcome) return;
    setOutcomeById((outcomes) => ({ ...outcomes, [changeId]: outcome }));
    AccessibilityInfo.announceForAccessibility(t(`undo.outcome.${outcome}`));
  }

  return (
    <BottomSheet title={t('undo.title')} testID="recent-changes" onClose={onClose}>
      {changes.length === 0 ? (
        <EmptyState icon="arrow-undo-outline" title={t('undo.emptyTitle')} message={t('undo.emptyMessage')} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('undo.hint', { limit: MAX_RECENT_CHANGE_COUNT })}
        </AppText>
      )}
      {changes.map((change) => (
        <RecentChangeRow
          key={change.id}
          change={change}
          outcome={outcomeById[change.id]}
          onUndo={() => handleUndo(change.id)}
        />
      ))}
    </BottomSheet>
  );
}
