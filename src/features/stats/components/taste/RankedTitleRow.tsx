import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { type ColorName, radii, spacing } from '@/theme';
import type { StatsTitle } from '@mitacho/core/stats/statsTitle';

import { useStatsFormatters } from '../../hooks/useStatsFormatters';

interface RankedTitleRowProps {
  title: StatsTitle;
  /** States `valueText` in words, so it is also the value for screen readers. */
  caption: string;
  valueText: string;
  color: ColorName;
}

export function RankedTitleRow({ title: { entry, anime }, caption, valueText, color }: RankedTitleRowProps) {
  const openDetail = useOpenDetail();
  const { joinPhrases } = useStatsFormatters();
  const name = useTitleFormatter()(entry.animeId, anime);
  return (
    <Touchable
      aria-label={joinPhrases(name, caption)}
      onPress={() => openDetail(entry.animeId)}
      style={styles.row}
    >
      <CoverImage anime={anime} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      <AppText variant="subheading" color={color}>
        {valueText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  cover: { width: 36, borderRadius: radii.tag },
  text: { flex: 1 },
});
