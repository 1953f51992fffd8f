import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/controls/TextField';
import { Pager } from '@/components/pager/Pager';
import { usePagerHandle } from '@/components/pager/usePagerHandle';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntries } from '@/store/library/librarySelectors';
import { spacing } from '@/theme';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { BackupSuggestion } from '../components/BackupSuggestion';
import { CountLine } from '../components/CountLine';
import { FirstRun } from '../components/FirstRun';
import { HeaderActions } from '../components/HeaderActions';
import { MetadataBanner } from '../components/MetadataBanner';
import { SegmentPage } from '../components/SegmentPage';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { StatusSegments } from '../components/StatusSegments';
import { SyncBanner } from '../components/SyncBanner';
import type { MatchingIds } from '../hooks/useLibraryQuery';
import { useLibraryScreen } from '../hooks/useLibraryScreen';

const HIDDEN_PAGE_DELAY_MS = 600;

/** The visible list follows a keystroke after the counts have been painted, and the others when typing pauses. */
function usePageQueries(matchingIds: MatchingIds, queryKey: string) {
  const visiblePageQuery = useDeferredValue(
    useMemo(() => ({ matchingIds, queryKey }), [matchingIds, queryKey]),
  );
  const [hiddenPageQuery, setHiddenPageQuery] = useState(visiblePageQuery);
  useEffect(() => {
    const timer = setTimeout(() => setHiddenPageQuery(visiblePageQuery), HIDDEN_PAGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [visiblePageQuery]);
  return { visiblePageQuery, hiddenPageQuery };
}

function LibraryContent() {
  const { t } = useTranslation();
  const { pagerRef, showPage } = usePagerHandle();
  const model = useLibraryScreen();
  const { activeStatus, activeIndex, context, pagerPosition, query, selection, matchCounts, selectPage } =
    model;
  const { visiblePageQuery, hiddenPageQuery } = usePageQueries(query.matchingIds, query.queryKey);

  const pages = LIBRARY_STATUSES.map((status) => {
    const isActive = status === activeStatus;
    return (
      <SegmentPage
        key={status}
        status={status}
        context={context}
        {...(isActive ? visiblePageQuery : hiddenPageQuery)}
        selectedIds={isActive ? selection.selectedIds : null}
        onToggleSelection={selection.toggleSelection}
        onClearQuery={query.clearQuery}
      />
    );
  });

  return (
    <Screen
      title={
        selection.selectedIds
          ? t('library.selection.count', { selectedCount: selection.selectedEntries.length })
          : t('common.tabs.library')
      }
      headerActions={<HeaderActions model={model} />}
    >
      <CountLine model={model} />
      <View style={styles.header}>
        {query.isSearchOpen && (
          <SearchField
            autoFocus
            label={t('library.search.label')}
            value={query.keyword}
            onChangeText={query.setKeyword}
          />
        )}
        <MetadataBanner />
        <SyncBanner />
        {!query.isSearchOpen && <BackupSuggestion />}
        <StatusSegments
          activeStatus={activeStatus}
          titleCounts={matchCounts}
          pagerPosition={pagerPosition}
          onSelect={showPage}
        />
        {selection.selectedIds && <SelectionToolbar status={activeStatus} selection={selection} />}
      </View>
      <Pager
        ref={pagerRef}
        testID="library-pager"
        pageCount={pages.length}
        activeIndex={activeIndex}
        position={pagerPosition}
        renderPage={(pageIndex) => pages[pageIndex]}
        onPageSelected={selectPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});

export default function LibraryScreen() {
  const isEmpty = useAppSelector((state) => selectEntries(state).length === 0);
  return isEmpty ? <FirstRun /> : <LibraryContent />;
}
