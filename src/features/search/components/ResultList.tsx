import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { KEYBOARD_DISMISS_MODE } from '@/components/keyboard';
import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, spacing, TOAST_CLEARANCE } from '@/theme';

import { ResultRow, ROW_MARGIN } from './ResultRow';
import type { SearchResults } from '../hooks/useSearchResults';

interface ResultListProps extends SearchResults {
  /** True while the results of a newer keyword load. */
  isStale: boolean;
}

export const ResultList = memo(function ResultList({
  results,
  totalCount,
  keyword,
  filters,
  isStale,
}: ResultListProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { listColumnCount } = useLayout();
  const isTruncated = totalCount > results.length;

  return (
    <>
      <View style={styles.summary}>
        <View role="status" aria-live="polite" style={styles.counts}>
          <AppText testID="search-count" variant="label">
            {isTruncated
              ? t('search.results.truncatedCount', { shownCount: results.length, totalCount })
              : t('common.titleCount', { count: totalCount })}
          </AppText>
          {isTruncated && (
            <AppText variant="caption" color="secondaryText">
              {t('search.results.truncatedHint')}
            </AppText>
          )}
        </View>
        {isStale && <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />}
      </View>
      <FlashList
        {...LIST_RENDER_PROPS}
        // A new keyword starts at the top of its list.
        key={keyword}
        testID="search-list"
        data={results}
        keyExtractor={({ animeId }) => String(animeId)}
        renderItem={({ item }) => (
          <ResultRow
            anime={item}
            keyword={keyword}
            filteredGenreIds={filters.genreIds}
            showsScore={filters.sort === 'score'}
          />
        )}
        numColumns={listColumnCount}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg - ROW_MARGIN,
          paddingBottom: bottom + TOAST_CLEARANCE,
        }}
      />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { minHeight: 28, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
