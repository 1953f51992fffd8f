import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AnimeRowSkeleton } from '@/components/anime/AnimeRow';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState, RequestErrorState } from '@/components/feedback/EmptyState';
import NotFoundScreen from '@/components/feedback/NotFoundScreen';
import { SavedCopyBanner } from '@/components/feedback/SavedCopyBanner';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { useTranslation } from '@/i18n/useTranslation';
import { contentWidths, spacing } from '@/theme';
import { seasonParametersSchema } from '@mitacho/core/catalogue/catalogueApi';
import { getSeasonIndex, type YearSeason } from '@mitacho/core/catalogue/season';
import { CHART_SORT_KEYS } from '@mitacho/core/catalogue/seasonChart';

import { ChartList } from '../components/ChartList';
import { SeasonSheet } from '../components/SeasonSheet';
import { useSeasonScreen } from '../hooks/useSeasonScreen';

/** The header width that fits the title beside three buttons, at the default font size. */
const MIN_STEPPER_WIDTH = 375;

function ChartPlaceholder({ state, retry }: OnlineQuery<unknown>) {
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
  return (
    <View style={styles.loading}>
      {state.type === 'loading' && state.isRateLimited && (
        <Banner tone="warning" icon="hourglass-outline" title={t('common.retrying')} />
      )}
      <AnimeRowSkeleton />
    </View>
  );
}

function ChartContent({
  request,
  copy,
  sortKey,
}: Pick<ReturnType<typeof useSeasonScreen>, 'request' | 'copy' | 'sortKey'>) {
  const { t } = useTranslation();
  const { state, retry } = request;
  if (!copy) return <ChartPlaceholder state={copy === null ? state : { type: 'loading' }} retry={retry} />;
  return (
    <>
      {(state.type === 'offline' || state.type === 'failed') && (
        <SavedCopyBanner
          receivedAt={copy.receivedAt}
          isOnline={state.type === 'failed'}
          onRetry={retry}
          style={styles.banner}
        />
      )}
      {copy.results.length > 0 ? (
        <ChartList titles={copy.results} sortKey={sortKey} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('season.empty.title')}
          message={t('season.empty.message')}
        />
      )}
    </>
  );
}

function SeasonChart({ yearSeason }: { yearSeason: YearSeason }) {
  const { t } = useTranslation();
  const { formatSeason } = useFormatters();
  const { contentWidth, fontScale } = useLayout();
  const { request, copy, sortKey, setSortKey, isPickerOpen, setIsPickerOpen, showSeason, stepSeason } =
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
      <ChartContent key={getSeasonIndex(yearSeason)} request={request} copy={copy} sortKey={sortKey} />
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
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  loading: { flex: 1, overflow: 'hidden', gap: spacing.md, padding: spacing.lg },
});
