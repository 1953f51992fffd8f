import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LIST_FOCUS_PROPS } from '@/components/listFocusProps';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { getDateRange } from '@mitacho/core/stats/period';

import { AiredDateAction } from '../components/titles/AiredDateAction';
import { SummaryCard } from '../components/titles/SummaryCard';
import { TitleRow } from '../components/titles/TitleRow';
import { useStatsTitlesScreen } from '../hooks/useStatsTitlesScreen';

/** Lists the titles that one statistic of the Stats screen aggregates. */
export default function StatsTitlesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const { query, heading, caption, titles, summary, orders, order, setOrder } = useStatsTitlesScreen();
  const isViewingList = query?.scope === 'viewed' || query?.scope === 'episodes';

  const header = (
    <View style={styles.header}>
      {caption && (
        <AppText variant="label" color="accentText">
          {caption}
        </AppText>
      )}
      {titles.length > 0 && <SummaryCard summary={summary} />}
      {(query?.missingField === 'finishYear' || query?.missingField === 'finishMonth') && (
        <AiredDateAction titles={titles} />
      )}
      {isViewingList && titles.length > 0 && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('stats.titles.openHistory')}
          onPress={() =>
            router.navigate({
              pathname: '/history',
              params: query.period.unit === 'all' ? {} : getDateRange(query.period),
            })
          }
        />
      )}
      {titles.length > 1 && (
        <SegmentedControl
          label={t('stats.titles.orderLabel')}
          options={orders.map((value) => ({ value, label: t(`stats.titles.order.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
      )}
    </View>
  );

  return (
    <Screen isSubPage title={heading}>
      <FlashList
        {...LIST_FOCUS_PROPS}
        data={titles}
        keyExtractor={(title) => title.entry.id}
        renderItem={({ item }) => <TitleRow title={item} scope={query?.scope} />}
        // Anchoring would scroll to wherever the first row moves when the order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="albums-outline" title={t(query ? 'stats.titles.empty' : 'stats.titles.invalid')}>
            <Button
              variant="secondary"
              label={t('stats.titles.backToStats')}
              onPress={() => router.dismissTo('/stats')}
            />
          </EmptyState>
        }
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.md }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
