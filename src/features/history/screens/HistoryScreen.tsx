import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { DayHeading } from '../components/DayHeading';
import { HistoryHeader } from '../components/HistoryHeader';
import { RecordDateSheet } from '../components/RecordDateSheet';
import { RecordRow } from '../components/RecordRow';
import { useHistoryScreen } from '../hooks/useHistoryScreen';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const { filter, isFiltered, items, today, totals, editedRecord, setEditedRecord, appendPage, clearFilter } =
    useHistoryScreen();

  function renderEmptyState() {
    if (!filter)
      return (
        <EmptyState isError icon="alert-circle-outline" title={t('history.empty.invalidFilter')}>
          <Button label={t('history.filter.clear')} onPress={clearFilter} />
        </EmptyState>
      );
    if (isFiltered) return <EmptyState icon="calendar-outline" title={t('history.empty.filtered')} />;
    return (
      <EmptyState icon="time-outline" title={t('history.empty.title')} message={t('history.empty.message')}>
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }

  return (
    <Screen isSubPage title={t('history.title')}>
      <FlashList
        {...LIST_RENDER_PROPS}
        testID="history-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'day' ? (
            <DayHeading day={item.day} today={today} />
          ) : (
            <RecordRow
              record={item.record}
              isToday={item.record.date === today}
              onEditDate={setEditedRecord}
            />
          )
        }
        onEndReached={appendPage}
        onEndReachedThreshold={3}
        // Anchoring would hide a day that an edit or an undo adds at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          filter && <HistoryHeader filter={filter} totals={totals} onClearFilter={clearFilter} />
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          <AppText variant="caption" color="secondaryText" style={styles.note}>
            {t('history.undatedNote')}
          </AppText>
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + TOAST_CLEARANCE }}
      />
      {editedRecord && (
        <RecordDateSheet
          record={editedRecord}
          isToday={editedRecord.date === today}
          onClose={() => setEditedRecord(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg, textAlign: 'center' } });
