import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { Period } from '@mitacho/core/stats/period';
import type { MissingField, TitleScope } from '@mitacho/core/stats/titleQuery';

import { RecordsLink } from './RecordsLink';

interface MissingDataNoteProps {
  count: number;
  field: MissingField;
  period: Period;
  scope?: TitleScope;
  /** Names the set of titles when the surrounding section does not. */
  scopeLabel?: string;
}

/** Reports the titles that a statistic excludes. Renders nothing when `count` is 0. */
export function MissingDataNote({
  count,
  field,
  period,
  scope = 'finished',
  scopeLabel,
}: MissingDataNoteProps) {
  const { t } = useTranslation();
  if (count === 0) return null;
  const note = t(`stats.missing.${field}`, { count });
  return (
    <RecordsLink query={{ scope, period, missingField: field }} style={styles.note}>
      <Icon name="information-circle-outline" size={16} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {scopeLabel ? t('stats.scopedNote', { scope: scopeLabel, note }) : note}
      </AppText>
      <Icon name="chevron-forward" size={14} />
    </RecordsLink>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  text: { flex: 1 },
});
