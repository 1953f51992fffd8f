import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/Icon';
import { useLayout } from '@/hooks/useLayout';
import { selectFinishCounts, selectRecap } from '@/store/stats/statsSelectors';
import { breakpoints, colors, radii, spacing } from '@/theme';
import type { CalendarPeriod } from '@mitacho/core/stats/period';
import { findRecapPeriods } from '@mitacho/core/stats/recap';

import { RecapSheet } from './RecapSheet';
import { getRecapVariant } from './recapVariant';
import { useStatsContext } from '../../hooks/useStatsContext';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';
import { GradientFill } from '../charts/GradientFill';
import { CoverStack } from '../CoverStack';
import { Section } from '../Section';

export function RecapSection() {
  const { t } = useTranslation();
  const { state, period } = useStatsContext();
  const { formatPeriod, joinPhrases } = useStatsFormatters();
  const [openPeriod, setOpenPeriod] = useState<CalendarPeriod | null>(null);
  const coverWidth = useLayout().contentWidth >= breakpoints.desktop ? 92 : 52;
  const recapPeriods = findRecapPeriods(selectFinishCounts(state), period);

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
        <View style={styles.covers}>
          <CoverStack
            animeList={selectRecap(state, recapPeriod).topAnime.slice(0, 3)}
            coverWidth={coverWidth}
          />
        </View>
        <View style={styles.labelLine}>
          <AppText variant="captionBold" color="accentBright" style={styles.label}>
            {t(labelKey)}
          </AppText>
          <Icon name="share-outline" size={16} color="accentBright" />
        </View>
        <AppText variant="subheading">{periodName}</AppText>
      </Touchable>
    );
  }

  return (
    <Section title={t('stats.recap.title')}>
      {recapPeriods.length > 0 ? (
        <View style={styles.row}>{recapPeriods.map(renderTile)}</View>
      ) : (
        <Banner icon="calendar-outline" title={t('stats.recap.needsDates')} />
      )}
      {openPeriod && (
        <RecapSheet recap={selectRecap(state, openPeriod)} onClose={() => setOpenPeriod(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    overflow: 'hidden',
    padding: spacing.md,
    borderColor: colors.accentOutline,
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
  covers: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  labelLine: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
