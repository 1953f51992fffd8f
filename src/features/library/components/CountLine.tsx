import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectSyncDelayType } from '@/store/sync/syncSelectors';
import { spacing } from '@/theme';

import type { LibraryScreenModel } from '../hooks/useLibraryScreen';

/** The pinned count of the segment, followed by its sort order or by a notice that the rows are incomplete. */
export function CountLine({ model }: { model: LibraryScreenModel }) {
  const { t } = useTranslation();
  const { activeStatus, matchCounts, totalCount, rewatchCount, query } = model;
  const { hiddenCount } = model.selection;
  const { key, direction } = useAppSelector((state) => state.libraryView.sortOrders[activeStatus]);
  const titleCount = query.matchingIds
    ? t('library.filteredCount', { matchCount: matchCounts[activeStatus], totalCount })
    : t('common.titleCount', { count: totalCount });
  const hasRewatches = activeStatus === 'watching' && rewatchCount > 0;
  // An edit of an outdated row replaces the progress from another phone, because the later edit wins.
  const syncDelayType = useAppSelector(selectSyncDelayType);
  const notice =
    hiddenCount > 0
      ? t('library.selection.hiddenCount', { hiddenCount })
      : syncDelayType && t(`library.syncDelay.${syncDelayType}`);
  return (
    <View style={styles.line}>
      <AppText
        variant="captionBold"
        color="bodyText"
        testID="library-entry-count"
        aria-live="polite"
        style={styles.count}
      >
        {hasRewatches ? `${titleCount} · ${t('library.rewatchingCount', { rewatchCount })}` : titleCount}
      </AppText>
      <AppText
        variant="caption"
        color={notice ? 'warning' : 'secondaryText'}
        numberOfLines={1}
        style={styles.note}
      >
        {notice ?? `${t(`library.sort.keys.${key}`)} ${direction === 'asc' ? '↑' : '↓'}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The line lies in the header's bottom padding, as the title's subtitle.
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    marginTop: -14,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  count: { maxWidth: '100%' },
  note: { flexShrink: 1 },
});
