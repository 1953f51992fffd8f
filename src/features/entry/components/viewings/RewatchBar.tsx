import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { colors, spacing } from '@/theme';
import { countFinishedRewatches } from '@mitacho/core/library/progress';

import { useEntryEditor } from '../../hooks/useEntryEditor';

/** Names the active rewatch and ends it. Renders nothing without one. */
export function RewatchBar({ target, onEnded }: { target: EditTarget; onEnded?: () => void }) {
  const { t } = useTranslation();
  const { entry, activeRewatch, applyEdit } = useEntryEditor(target);
  if (!entry || !activeRewatch) return null;
  return (
    <View style={[cardStyles.surface, styles.bar]}>
      <Icon name="repeat" size={18} color="accentBright" />
      <AppText variant="label" style={styles.label}>
        {t('entry.viewings.numbered', { number: countFinishedRewatches(entry) + 2 })}
      </AppText>
      {(['abandoned', 'finished'] as const).map((state) => (
        <Button
          key={state}
          variant="text"
          label={t(`entry.viewings.end.${state}`)}
          aria-label={t(`entry.viewings.endLabel.${state}`)}
          onPress={() => {
            onEnded?.();
            applyEdit({ type: 'rewatchEnd', state });
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentTint,
  },
  label: { flexGrow: 1, marginLeft: spacing.md },
});
