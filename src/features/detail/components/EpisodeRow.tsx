import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, spacing } from '@/theme';
import type { Episode } from '@mitacho/core/catalogue/animeDetail';
import { getUtcDate } from '@mitacho/core/library/completionDate';

import { rowStyles } from './RowList';
import { usePrefersEnglish } from '../hooks/usePrefersEnglish';

interface EpisodeRowProps {
  episode: Episode;
  isWatched: boolean;
  watchedOn: string | undefined;
  isNext: boolean;
  onPress: (episodeNumber: number) => void;
}

export const EpisodeRow = memo(function EpisodeRow({
  episode: { number, title, titleEn, airedAt, isFiller, isRecap },
  isWatched,
  watchedOn,
  isNext,
  onPress,
}: EpisodeRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const prefersEnglish = usePrefersEnglish();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isWatched}
      testID={`detail-episode-${number}`}
      style={[rowStyles.row, isNext && styles.next]}
      onPress={() => onPress(number)}
    >
      <AppText variant="label" color={isNext ? 'accentBright' : 'secondaryText'} style={styles.number}>
        {number}
      </AppText>
      <View style={rowStyles.text}>
        <AppText variant="label" color={isWatched ? 'bodyText' : 'primaryText'}>
          {(prefersEnglish && titleEn) || title || t('detail.episodes.untitled', { number })}
        </AppText>
        <View style={styles.dates}>
          {airedAt && (
            <AppText variant="caption" color="secondaryText">
              {formatDate(getUtcDate(airedAt))}
            </AppText>
          )}
          {isFiller && <Tag color="warning" label={t('detail.episodes.filler')} />}
          {isRecap && <Tag color="info" label={t('detail.episodes.recap')} />}
          {isWatched && watchedOn && (
            <AppText variant="caption" color="success">
              {t('detail.episodes.watchedOn', { date: formatShortDate(getUtcDate(watchedOn)) })}
            </AppText>
          )}
        </View>
      </View>
      {isNext && <Tag color="accentText" label={t('detail.episodes.next')} />}
      <Icon
        name={isWatched ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isWatched ? 'success' : 'secondaryText'}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  next: { backgroundColor: colors.accentTint },
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  number: { minWidth: 24, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
