import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { StatusSheet } from '@/features/entry';
import { spacing } from '@/theme';
import { isWatchedStatus, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

import type { BulkSelection } from '../hooks/useBulkSelection';

export function SelectionToolbar({ status, selection }: { status: LibraryStatus; selection: BulkSelection }) {
  const { t } = useTranslation();
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const { selectedCount, isAllSelected, applyEdit } = selection;
  const actionProps = { disabled: selectedCount === 0, style: styles.action };
  return (
    <>
      <View style={styles.row}>
        <AppText variant="label" aria-live="polite" style={styles.count}>
          {t('library.selection.count', { selectedCount })}
        </AppText>
        <Button
          variant="text"
          label={t(isAllSelected ? 'library.selection.deselectAll' : 'library.selection.selectAll')}
          onPress={selection.toggleAll}
        />
        <Button variant="text" label={t('common.actions.done')} onPress={selection.stopSelection} />
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          variant="secondary"
          label={t('entry.status')}
          {...actionProps}
          onPress={() => setIsStatusSheetOpen(true)}
        />
        {isWatchedStatus(status) && (
          <Button
            variant="secondary"
            label={t('entry.completionDate.label')}
            {...actionProps}
            onPress={selection.openCompletionDateSheet}
          />
        )}
        <Button
          variant="danger"
          label={t('library.selection.remove')}
          {...actionProps}
          onPress={() => applyEdit({ type: 'remove' })}
        />
      </View>
      {isStatusSheetOpen && (
        <StatusSheet
          title={t('common.titleCount', { count: selectedCount })}
          value={status}
          onSelect={(nextStatus) => applyEdit({ type: 'status', status: nextStatus })}
          onClose={() => setIsStatusSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1 },
  actions: { gap: spacing.sm, marginTop: -spacing.sm, paddingBottom: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
