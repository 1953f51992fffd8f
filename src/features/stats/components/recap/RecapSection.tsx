import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { selectRecap, selectRecapCovers } from '@/store/stats/statsSelectors';
import { colors, radii, spacing } from '@/theme';
import type { CalendarPeriod } from '@mitacho/core/stats/period';

import { RecapSheet } from './RecapSheet';
import { getRecapVariant } from './recapVariant';
import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { GradientFill } from '../charts/GradientFill';
import { CoverStack } from '../CoverStack';
import { Section } from '../Section';

export function RecapSection({ periods }: { periods: CalendarPeriod[] }) {
  const { t } = useTranslation();
  const { state } = useStatsContext();
  const { formatPeriod, joinPhrases } = useStatsFormatters();
  const [openPeriod, setOpenPeriod] = useState<CalendarPeriod | null>(null);

  function renderTile(recapPeriod: CalendarPeriod) {
    const { labelKey, color } = getRecapVariant(recapPeriod);
    const periodName = formatPeriod(recapPeriod);
    return (
      <Touchable
        key={recapPeriod.unit}
        aria-label={joinPhrases(t(labelKey), periodName)}
        onPress={() => setOpenPeriod(recapPeriod)}
        style={[cardStyles.surface, styles.tile]}
      >
        <GradientFill startColor={color} endColor="accentFill" direction="diagonal" opacity={0.3} />
        <View style={styles.text}>
          <View style={styles.labelLine}>
            <Icon name="share-outline" size={16} color="accentBright" />
            <AppText variant="captionBold" color="accentBright">
              {t(labelKey)}
            </AppText>
          </View>
          <AppText variant="heading">{periodName}</AppText>
        </View>
        <CoverStack animeList={selectRecapCovers(state, recapPeriod)} coverWidth={46} />
      </Touchable>
    );
  }

  return (
    <Section title={t('stats.recap.title')}>
      {periods.map(renderTile)}
      {openPeriod && (
        <RecapSheet recap={selectRecap(state, openPeriod)} onClose={() => setOpenPeriod(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.md,
    borderColor: colors.accentOutline,
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
  text: { flex: 1, gap: spacing.xs },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
