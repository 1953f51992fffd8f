import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { useEntryEditor } from '@/features/entry';
import { useTranslation } from '@/i18n/useTranslation';
import { radii, spacing } from '@/theme';
import type { HistoryRecord } from '@mitacho/core/library/watchHistory';

import { describeEpisodes } from '../utils/describeEpisodes';

export function RecordSummary({ record }: { record: HistoryRecord }) {
  const { t } = useTranslation();
  const { anime, title } = useEntryEditor({ animeId: record.animeId });
  const episodes = describeEpisodes(t, record);
  return (
    <View style={styles.row}>
      <CoverImage anime={anime} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.facts}>
          {episodes && (
            <AppText variant="caption" color="bodyText">
              {episodes}
            </AppText>
          )}
          {record.rewatchIndex !== undefined && (
            <Tag icon="repeat" color="accentBright" label={t('history.rewatch')} />
          )}
          {record.isFinish && <Tag icon="checkmark-done" color="success" label={t('history.finished')} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 44, borderRadius: radii.tag },
  text: { flex: 1, gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
});
