import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PublicListContext } from '@/components/anime/PublicListContext';
import { usePrefetchedCovers } from '@/components/anime/usePrefetchedCovers';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { LIST_RENDER_PROPS } from '@/components/listRenderProps';
import { SectionHeading } from '@/components/SectionHeading';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, TOAST_CLEARANCE } from '@/theme';
import type { SeasonTitle } from '@mitacho/core/catalogue/catalogueApi';
import type { ChartGroup, ChartGroupKey, ChartItem, ChartSortKey } from '@mitacho/core/catalogue/seasonChart';

import { ChartRow, ROW_MARGIN } from './ChartRow';
import { useSeasonChart } from '../hooks/useSeasonChart';

const isGroup = (row: ChartGroup | ChartItem) => 'items' in row;

export function ChartList({ titles, sortKey }: { titles: SeasonTitle[]; sortKey: ChartSortKey }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { listColumnCount } = useLayout();
  const { groups, formatGroups, formatKey, setFormatKey } = useSeasonChart(titles, sortKey);
  const canShowCover = usePrefetchedCovers(
    useMemo(() => titles.filter(({ imageUrl }) => imageUrl).map(({ animeId }) => animeId), [titles]),
  );
  const rows = useMemo(() => groups.flatMap((group) => [group, ...group.items]), [groups]);
  const hasReasons = groups.some(({ items }) => items.some(({ reason }) => reason));
  const formatGroupKey = (key: ChartGroupKey) =>
    t(key === 'sequels' ? 'season.sequels' : `common.mediaType.${key}`);

  const renderFormatChip = (key: ChartGroupKey | undefined, titleCount: number) => (
    <Chip
      key={key}
      role="radio"
      label={`${key ? formatGroupKey(key) : t('season.formats.all')} ${titleCount}`}
      isSelected={key === formatKey}
      onPress={() => setFormatKey(key)}
    />
  );

  const renderHeading = ({ key, items }: ChartGroup) => (
    <View style={styles.heading}>
      <SectionHeading
        title={formatGroupKey(key)}
        trailing={
          <AppText variant="caption" color="secondaryText">
            {t('common.titleCount', { count: items.length })}
          </AppText>
        }
      />
    </View>
  );

  return (
    <PublicListContext value>
      <View role="radiogroup" aria-label={t('season.formats.label')}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.formats}>
          {renderFormatChip(undefined, titles.length)}
          {formatGroups.map(({ key, items }) => renderFormatChip(key, items.length))}
        </ScrollView>
      </View>
      <FlashList
        {...LIST_RENDER_PROPS}
        // Another order or format starts at the top.
        key={`${sortKey} ${formatKey}`}
        testID="season-list"
        data={rows}
        keyExtractor={(row) => (isGroup(row) ? row.key : String(row.anime.animeId))}
        getItemType={(row) => (isGroup(row) ? 'heading' : 'title')}
        numColumns={listColumnCount}
        overrideItemLayout={(layout, row) => {
          layout.span = isGroup(row) ? listColumnCount : 1;
        }}
        renderItem={({ item }) =>
          isGroup(item) ? (
            renderHeading(item)
          ) : (
            <ChartRow {...item} isCoverCached={canShowCover(item.anime.animeId)} />
          )
        }
        ListHeaderComponent={
          sortKey === 'forYou' ? (
            <AppText variant="caption" color="secondaryText" style={styles.hint}>
              {t(hasReasons ? 'season.forYouHint' : 'season.noTasteHint')}
            </AppText>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg - ROW_MARGIN,
          paddingBottom: bottom + TOAST_CLEARANCE,
        }}
      />
    </PublicListContext>
  );
}

const styles = StyleSheet.create({
  formats: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  heading: { margin: ROW_MARGIN, marginTop: spacing.md },
  hint: { marginHorizontal: ROW_MARGIN },
});
