import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimeRowSkeleton } from '@/components/anime/AnimeRow';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState, RequestErrorState } from '@/components/feedback/EmptyState';
import NotFoundScreen from '@/components/feedback/NotFoundScreen';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { contentWidths, spacing } from '@/theme';
import { seasonParametersSchema, type SeasonResponse } from '@mitacho/core/catalogue/catalogueApi';
import { getSeasonIndex, type YearSeason } from '@mitacho/core/catalogue/season';
import { CHART_SORT_KEYS, type ChartSortKey } from '@mitacho/core/catalogue/seasonChart';

import { ChartList } from '../components/ChartList';
import { SeasonSheet } from '../components/SeasonSheet';
import { useSeasonScreen } from '../hooks/useSeasonScreen';

/** The header width that fits the title beside three buttons, at the default font size. */
const MIN_STEPPER_WIDTH = 375;

function ChartContent({
  request: { state, retry },
  sortKey,
}: {
  request: OnlineQuery<SeasonResponse>;
  sortKey: ChartSortKey;
}) {
  const { t } = useTranslation();
  if (state.type === 'failed')
    return <RequestErrorState title={t('season.loadFailed')} code={state.code} onRetry={retry} />;
  if (state.type === 'offline')
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('season.offline.title')}
        message={t('season.offline.message')}
      />
    );
  if (state.type === 'loading')
    return (
      <View style={styles.loading}>
        {state.isRateLimited && (
          <Banner tone="warning" icon="hourglass-outline" title={t('common.retrying')} />
        )}
        <AnimeRowSkeleton />
      </View>
    );
  if (state.data.results.length === 0)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('season.empty.title')}
        message={t('season.empty.message')}
      />
    );
  return <ChartList titles={state.data.results} sortKey={sortKey} />;
}

function SeasonChart({ yearSeason }: { yearSeason: YearSeason }) {
  const { t } = useTranslation();
  const { formatSeason } = useFormatters();
  const { contentWidth, fontScale } = useLayout();
  const { request, sortKey, setSortKey, isPickerOpen, setIsPickerOpen, showSeason, stepSeason } =
    useSeasonScreen(yearSeason);
  const hasStepper = contentWidth >= MIN_STEPPER_WIDTH * fontScale;
  return (
    <Screen
      isSubPage
      isFullWidth
      title={formatSeason(yearSeason)}
      headerActions={
        <View style={styles.actions}>
          {hasStepper && (
            <IconButton
              isRepeatable
              icon="chevron-back"
              label={t('season.earlier')}
              onPress={() => stepSeason(-1)}
            />
          )}
          <IconButton
            variant="outlined"
            icon="calendar-outline"
            label={t('season.choose')}
            onPress={() => setIsPickerOpen(true)}
          />
          {hasStepper && (
            <IconButton
              isRepeatable
              icon="chevron-forward"
              label={t('season.later')}
              onPress={() => stepSeason(1)}
            />
          )}
        </View>
      }
    >
      <View style={styles.sort}>
        <SegmentedControl
          label={t('season.sort.label')}
          options={CHART_SORT_KEYS.map((value) => ({ value, label: t(`season.sort.${value}`) }))}
          value={sortKey}
          onChange={setSortKey}
        />
      </View>
      <ChartContent key={getSeasonIndex(yearSeason)} request={request} sortKey={sortKey} />
      {isPickerOpen && (
        <SeasonSheet value={yearSeason} onSelect={showSeason} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}

export default function SeasonScreen() {
  const { data: yearSeason } = seasonParametersSchema.safeParse(useLocalSearchParams());
  return yearSeason ? <SeasonChart yearSeason={yearSeason} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  sort: { maxWidth: contentWidths.dialog, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  loading: { flex: 1, overflow: 'hidden', gap: spacing.md, padding: spacing.lg },
});
