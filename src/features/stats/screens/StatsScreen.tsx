import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { spacing } from '@/theme';

import { BacklogSection } from '../components/BacklogSection';
import { HeadlineCounts } from '../components/HeadlineCounts';
import { MetadataBanner } from '../components/MetadataBanner';
import { PeriodBar } from '../components/PeriodBar';
import { PrimarySections, SecondarySections } from '../components/PeriodSections';
import { SectionRow } from '../components/Section';
import { StatusCounts } from '../components/StatusCounts';
import { StatsContext } from '../hooks/useStatsContext';
import { useStatsScreen } from '../hooks/useStatsScreen';

const PERIOD_BAR_INDEX = 1;

export default function StatsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { context, deferredContext, setPeriod, hasTitles, hasFinishedTitles } = useStatsScreen();
  return (
    <Screen title={t('common.tabs.stats')}>
      <StatsContext value={context}>
        {hasFinishedTitles ? (
          <ScreenScrollView
            testID="stats-scroll-view"
            stickyHeaderIndices={[PERIOD_BAR_INDEX]}
            contentContainerStyle={styles.content}
          >
            <View style={styles.overview}>
              <SectionRow gap={spacing.md}>
                <HeadlineCounts />
                <StatusCounts />
              </SectionRow>
              <MetadataBanner />
            </View>
            <PeriodBar onChange={setPeriod} />
            <View style={styles.sections}>
              <PrimarySections onChangePeriod={setPeriod} />
              <StatsContext value={deferredContext}>{deferredContext && <SecondarySections />}</StatsContext>
            </View>
          </ScreenScrollView>
        ) : (
          <ScreenScrollView>
            {hasTitles && <StatusCounts />}
            <EmptyState
              icon="stats-chart-outline"
              title={t('stats.empty.title')}
              message={t('stats.empty.message')}
            >
              <Button
                icon="search"
                label={t('stats.empty.action')}
                onPress={() => router.navigate('/search')}
              />
            </EmptyState>
            {hasTitles && <BacklogSection />}
            <MetadataBanner />
          </ScreenScrollView>
        )}
      </StatsContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  overview: { gap: spacing.md },
  sections: { gap: spacing.xl },
});
