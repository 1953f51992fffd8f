import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/controls/TextField';
import { usePagerHandle } from '@/components/pager/usePagerHandle';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntries } from '@/store/library/librarySelectors';
import { spacing } from '@/theme';

import { BackupSuggestion } from '../components/BackupSuggestion';
import { CountLine } from '../components/CountLine';
import { FirstRun } from '../components/FirstRun';
import { HeaderActions } from '../components/HeaderActions';
import { MetadataBanner } from '../components/MetadataBanner';
import { SegmentPager } from '../components/SegmentPager';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { StatusSegments } from '../components/StatusSegments';
import { SyncBanner } from '../components/SyncBanner';
import { useLibraryScreen } from '../hooks/useLibraryScreen';

function LibraryContent() {
  const { t } = useTranslation();
  const { pagerRef, showPage } = usePagerHandle();
  const model = useLibraryScreen();
  const { activeStatus, pagerPosition, query, selection, matchCounts } = model;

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
      <SegmentPager ref={pagerRef} model={model} />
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
