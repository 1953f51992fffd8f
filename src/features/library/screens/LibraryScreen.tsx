import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/controls/TextField';
import { Pager } from '@/components/pager/Pager';
import { usePagerHandle } from '@/components/pager/usePagerHandle';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { BackupSuggestion } from '../components/BackupSuggestion';
import { HeaderActions } from '../components/HeaderActions';
import { LibraryToolbar } from '../components/LibraryToolbar';
import { MetadataBanner } from '../components/MetadataBanner';
import { SegmentPage } from '../components/SegmentPage';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { StatusSegments } from '../components/StatusSegments';
import { SyncBanner } from '../components/SyncBanner';
import { useLibraryScreen } from '../hooks/useLibraryScreen';
import { usePageQueries } from '../hooks/usePageQueries';

export default function LibraryScreen() {
  const { t } = useTranslation();
  const { pagerRef, showPage } = usePagerHandle();
  const { activeStatus, activeIndex, pagerPosition, query, selection, matchCounts, totalCount, selectPage } =
    useLibraryScreen();
  const { visiblePageQuery, hiddenPageQuery } = usePageQueries(query.matchingIds, query.queryKey);

  const pages = LIBRARY_STATUSES.map((status) => {
    const isActive = status === activeStatus;
    return (
      <SegmentPage
        key={status}
        status={status}
        {...(isActive ? visiblePageQuery : hiddenPageQuery)}
        selectedIds={isActive ? selection.selectedIds : null}
        onToggleSelection={selection.toggleSelection}
        onClearQuery={query.clearQuery}
      />
    );
  });

  return (
    <Screen
      title={t('common.tabs.library')}
      headerActions={<HeaderActions isSearchOpen={query.isSearchOpen} onToggleSearch={query.toggleSearch} />}
    >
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
        {selection.selectedIds ? (
          <SelectionToolbar status={activeStatus} selection={selection} />
        ) : (
          <LibraryToolbar
            status={activeStatus}
            matchCount={matchCounts[activeStatus]}
            totalCount={totalCount}
            hasQuery={query.matchingIds !== null}
            filter={query.filter}
            onChangeFilter={query.setFilter}
            onStartSelection={selection.startSelection}
          />
        )}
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
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 2 },
});
