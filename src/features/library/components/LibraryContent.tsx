import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/controls/TextField';
import { Pager } from '@/components/pager/Pager';
import { usePagerHandle } from '@/components/pager/usePagerHandle';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { BackupSuggestion } from './BackupSuggestion';
import { CountLine } from './CountLine';
import { HeaderActions } from './HeaderActions';
import { MetadataBanner } from './MetadataBanner';
import { SegmentPage } from './SegmentPage';
import { SelectionToolbar } from './SelectionToolbar';
import { StatusSegments } from './StatusSegments';
import { SyncBanner } from './SyncBanner';
import { useLibraryScreen } from '../hooks/useLibraryScreen';
import { usePageQueries } from '../hooks/usePageQueries';

export function LibraryContent() {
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
