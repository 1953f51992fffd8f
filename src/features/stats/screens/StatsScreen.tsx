import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { BacklogSection } from '../components/activity/BacklogSection';
import { HeadlineCounts } from '../components/HeadlineCounts';
import { MetadataBanner } from '../components/MetadataBanner';
import { NoFinishedTitles } from '../components/NoFinishedTitles';
import { PeriodBar } from '../components/PeriodBar';
import { SectionRow } from '../components/Section';
import { StatusCounts } from '../components/StatusCounts';
import { ActivityView } from '../components/views/ActivityView';
import { OverviewView } from '../components/views/OverviewView';
import { TasteView } from '../components/views/TasteView';
import { StatsContext } from '../hooks/useStatsContext';
import { STATS_VIEWS, useStatsScreen } from '../hooks/useStatsScreen';

const PERIOD_BAR_INDEX = 1;
const VIEW_COMPONENTS = { overview: OverviewView, activity: ActivityView, taste: TasteView };

export default function StatsScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { context, view, setView, hasTitles, hasFinishedTitles, hasStatistics } = useStatsScreen();
  const ViewComponent = VIEW_COMPONENTS[view];
  return (
    <Screen title={t('common.tabs.stats')}>
      <StatsContext value={context}>
        <ScreenScrollView
          testID="stats-scroll-view"
          stickyHeaderIndices={[PERIOD_BAR_INDEX]}
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            {hasFinishedTitles && (
              <View style={isWide && styles.wideViewControl}>
                <SegmentedControl
                  label={t('stats.view.label')}
                  options={STATS_VIEWS.map((value) => ({ value, label: t(`stats.view.${value}`) }))}
                  value={view}
                  onChange={setView}
                />
              </View>
            )}
            {(view === 'overview' || !hasFinishedTitles) && (
              <SectionRow gap={spacing.md}>
                {hasFinishedTitles ? <HeadlineCounts /> : <NoFinishedTitles isCompact={hasStatistics} />}
                {hasTitles && <StatusCounts />}
              </SectionRow>
            )}
            <MetadataBanner />
          </View>
          <View>{hasStatistics && <PeriodBar />}</View>
          <View style={styles.sections}>{hasStatistics ? <ViewComponent /> : <BacklogSection />}</View>
        </ScreenScrollView>
      </StatsContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: 0 },
  header: { gap: spacing.md, marginBottom: spacing.xs },
  wideViewControl: { maxWidth: 384 },
  sections: { gap: spacing.xl },
});
