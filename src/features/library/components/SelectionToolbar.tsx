import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { Banner } from '@/components/feedback/Banner';
import { Icon, type IconName } from '@/components/Icon';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { StatusSheet } from '@/features/entry';
import { useTranslation } from '@/i18n/useTranslation';
import { type ColorName, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE } from '@/theme';
import { isWatchedStatus, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { BulkTagSheet } from './BulkTagSheet';
import type { BulkSelection } from '../hooks/useBulkSelection';

interface ToolbarButtonProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

function ToolbarButton({ icon, label, color = 'accentText', ...props }: ToolbarButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <Icon name={icon} color={color} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SelectionToolbar({ status, selection }: { status: LibraryStatus; selection: BulkSelection }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'status' | 'tags' | 'removal'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { selectedEntries, hiddenCount, isAllSelected, hasFinishedTitles, applyEdit } = selection;
  const isEmpty = selectedEntries.length === 0;
  const titleCount = t('common.titleCount', { count: selectedEntries.length });
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={isAllSelected ? 'checkmark-circle' : 'checkmark-circle-outline'}
        label={t(isAllSelected ? 'library.selection.deselectAll' : 'library.selection.selectAll')}
        onPress={selection.toggleAll}
      />
      <ToolbarButton
        icon="albums-outline"
        label={t('entry.status')}
        disabled={isEmpty}
        onPress={() => setOpenSheet('status')}
      />
      <ToolbarButton
        icon="pricetags-outline"
        label={t('library.tags.title')}
        disabled={isEmpty}
        onPress={() => setOpenSheet('tags')}
      />
      {(isWatchedStatus(status) || hasFinishedTitles) && (
        <ToolbarButton
          icon="calendar-outline"
          label={t('entry.completionDate.label')}
          disabled={!hasFinishedTitles}
          onPress={selection.openCompletionDateSheet}
        />
      )}
      <ToolbarButton
        icon="trash-outline"
        color="danger"
        label={t('library.selection.remove')}
        disabled={isEmpty}
        onPress={() => setOpenSheet('removal')}
      />
      {openSheet === 'status' && (
        <StatusSheet
          title={titleCount}
          value={selectedEntries.every((entry) => entry.status === status) ? status : undefined}
          onSelect={(nextStatus) => applyEdit({ type: 'status', status: nextStatus })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'tags' && (
        <BulkTagSheet title={titleCount} entries={selectedEntries} onEdit={applyEdit} onClose={closeSheet} />
      )}
      {openSheet === 'removal' && (
        <ConfirmDialog
          isDestructive
          title={t('library.selection.removeQuestion', { titleCount })}
          message={t('library.selection.removeMessage')}
          confirmLabel={t('library.selection.removeAction', { titleCount })}
          onConfirm={() => {
            closeSheet();
            applyEdit({ type: 'remove' });
          }}
          onCancel={closeSheet}
        >
          {hiddenCount > 0 && (
            <Banner
              tone="warning"
              icon="eye-off-outline"
              title={t('library.selection.hiddenCount', { hiddenCount })}
            />
          )}
        </ConfirmDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
