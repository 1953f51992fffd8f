import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { GroupLabel } from '@/components/SectionHeading';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii } from '@/theme';
import { MAX_USER_SCORE } from '@mitacho/core/library/libraryEntry';

const SCORES = Array.from({ length: MAX_USER_SCORE }, (_, index) => index + 1);

interface ScorePickerProps {
  userScore: number | undefined;
  onChange: (userScore: number | null) => void;
}

export function ScorePicker({ userScore, onChange }: ScorePickerProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.header}>
        <GroupLabel title={t('entry.score.label')} />
        {userScore !== undefined && (
          <Button variant="text" label={t('entry.score.clear')} onPress={() => onChange(null)} />
        )}
      </View>
      <View role="radiogroup" aria-label={t('entry.score.label')} style={styles.grid}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={t('entry.score.value', { score })}
            aria-checked={score === userScore}
            onPress={() => onChange(score)}
            style={[cardStyles.surface, styles.cell, score === userScore && styles.selected]}
          >
            <AppText variant="label" color={score === userScore ? 'warning' : 'bodyText'}>
              {score}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -10,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexBasis: '17%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selected: { borderColor: colors.warning, backgroundColor: colors.warningTint },
});
