import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { type ColorName, colors, radii } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

type Fact = [icon: IconName, color: ColorName, text: string | undefined];

export function FactPills({ anime }: { anime: AnimeCache }) {
  const { t } = useTranslation();
  const { formatSeason, formatGenre } = useFormatters();
  const { mediaType, episodesTotal, episodeDurationMinutes: minutes } = anime;
  const facts: Fact[] = [
    ['calendar-outline', 'favourite', formatSeason(anime)],
    ['tv-outline', 'info', mediaType && t(`common.mediaType.${mediaType}`)],
    [
      'albums-outline',
      'accentText',
      episodesTotal ? t('common.episodeCount', { count: episodesTotal }) : undefined,
    ],
    [
      'time-outline',
      'success',
      minutes ? t('detail.episodeLength', { minutes: Math.ceil(minutes) }) : undefined,
    ],
    ...anime.studios.map(({ name }): Fact => ['business-outline', 'warning', name]),
  ];
  return (
    <View style={styles.group}>
      {facts
        .filter(([, , text]) => text)
        .map(([icon, color, text]) => (
          <View key={`${icon} ${text}`} style={styles.pill}>
            <Icon name={icon} size={13} color={color} />
            <AppText variant="captionBold" color="bodyText" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      {anime.genres.map((genre) => (
        <View key={genre.id} style={[styles.pill, styles.genre]}>
          <AppText variant="captionBold" color="accentBright" style={styles.text}>
            {formatGenre(genre)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.groupBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
  genre: { borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
  text: { flexShrink: 1 },
});
