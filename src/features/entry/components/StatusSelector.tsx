import { StyleSheet, View } from 'react-native';

import { StatusIcon } from '@/components/anime/StatusIcon';
import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { useTranslation } from '@/i18n/useTranslation';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';
import { LIBRARY_STATUSES } from '@mitacho/core/library/libraryEntry';

import { useEntryEditor } from '../hooks/useEntryEditor';

export function StatusSelector({ target, onSelected }: { target: EditTarget; onSelected?: () => void }) {
  const { t } = useTranslation();
  const { entry, applyEdit } = useEntryEditor(target);
  return (
    <View role="radiogroup" aria-label={t('entry.status')} style={styles.row}>
      {LIBRARY_STATUSES.map((status) => {
        const isSelected = entry?.status === status;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            style={[cardStyles.surface, styles.option, isSelected && cardStyles.selected]}
            onPress={() => {
              onSelected?.();
              applyEdit({ type: 'status', status });
            }}
          >
            <StatusIcon status={status} />
            <AppText
              variant="badge"
              color={isSelected ? 'primaryText' : 'secondaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`common.status.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  option: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
