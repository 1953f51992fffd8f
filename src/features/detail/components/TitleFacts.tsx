import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { type ColorName, colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { type AnimeCache, listAllGenres } from '@mitacho/core/catalogue/anime';

type Fact = [icon: IconName, color: ColorName, text: string | undefined, accessibleLabel?: string];

interface LinkPillProps {
  label: string;
  /** A pill without an icon is tinted. */
  icon?: { name: IconName; color: ColorName };
  onPress: () => void;
}

function LinkPill({ label, icon, onPress }: LinkPillProps) {
  return (
    <Touchable aria-label={label} style={styles.target} onPress={onPress}>
      <View style={[styles.pill, !icon && styles.tinted]}>
        {icon && <Icon {...icon} size={13} />}
        <AppText variant="captionBold" color={icon ? 'bodyText' : 'accentBright'} style={styles.text}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A line of facts, and pills that open the titles of the same season, studio or genre. */
export const TitleFacts = memo(function TitleFacts({ anime }: { anime: AnimeCache }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatSeason, formatGenre, formatStudio } = useFormatters();
  const { year, season, mediaType, episodesTotal, episodeDurationMinutes: minutes, sourceMaterial } = anime;
  const score = anime.communityScore?.toFixed(1);
  const facts: Fact[] = [
    ['star', 'warning', score, score && t('common.communityScore', { score })],
    ['calendar-outline', 'favourite', season ? undefined : formatSeason(anime)],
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
    [
      'book-outline',
      'favourite',
      sourceMaterial && t('detail.source', { source: t(`stats.source.${sourceMaterial}`) }),
    ],
  ];
  return (
    <View style={styles.container}>
      <View style={styles.facts}>
        {facts
          .filter(([, , text]) => text)
          .map(([icon, color, text, accessibleLabel]) => (
            <View
              key={icon}
              style={styles.fact}
              {...(accessibleLabel && { accessible: true, role: 'img', 'aria-label': accessibleLabel })}
            >
              <Icon name={icon} size={13} color={color} />
              <AppText variant="captionBold" color="bodyText" style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
      </View>
      <View style={styles.links}>
        {year !== null && season && (
          <LinkPill
            icon={{ name: 'calendar-outline', color: 'favourite' }}
            label={formatSeason(anime)}
            onPress={() => router.push(`/season/${year}/${season}`)}
          />
        )}
        {anime.studios.map((studio) => (
          <LinkPill
            key={studio.id}
            icon={{ name: 'business-outline', color: 'warning' }}
            label={formatStudio(studio)}
            onPress={() => router.push(`/browse/studio/${studio.id}`)}
          />
        ))}
        {listAllGenres(anime).map((genre) => (
          <LinkPill
            key={genre.id}
            label={formatGenre(genre)}
            onPress={() => router.push(`/browse/genre/${genre.id}`)}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The touch targets of the pills already add space below them.
  container: { gap: spacing.xs, marginBottom: -6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.groupBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  tinted: { borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
  text: { flexShrink: 1 },
});
