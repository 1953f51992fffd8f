import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimeRow } from '@/components/anime/AnimeRow';
import { CatalogueBadges } from '@/components/anime/CatalogueBadges';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Icon, type IconName } from '@/components/Icon';
import { LibraryStatusTag, QuickAddButton, useEntryEditor } from '@/features/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import { type ColorName, spacing } from '@/theme';
import { type ChartItem, getPremiereDayMs } from '@mitacho/core/catalogue/seasonChart';
import { HIGH_SCORE } from '@mitacho/core/catalogue/tasteProfile';
import { getUtcDate } from '@mitacho/core/library/completionDate';
import { formatTimestamp } from '@mitacho/core/primitives';

export const ROW_MARGIN = spacing.md / 2;
/** The width that fits a status beside the badges, at the default font size. */
const MIN_BADGES_WIDTH = 375;

function NoteLine({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View style={styles.note}>
      <View style={styles.noteIcon}>
        <Icon name={icon} size={12} color={color} />
      </View>
      <AppText variant="caption" color={color} numberOfLines={3} style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

export const ChartRow = memo(function ChartRow({
  anime,
  finishedPrequelId,
  reason,
  isCoverCached,
}: ChartItem & { isCoverCached: boolean }) {
  const { t } = useTranslation();
  const { formatGenre, formatStudio, formatShortDate, formatShortWeekday } = useFormatters();
  const formatTitle = useTitleFormatter();
  const openDetail = useOpenDetail();
  const { animeId, isLateNightPremiere, airingStatus, studios, genres } = anime;
  const { entry, title, applyEdit } = useEntryEditor({ animeId, anime });
  const prequel = useAppSelector((state) =>
    finishedPrequelId ? selectMetadata(state, finishedPrequelId) : undefined,
  );
  const { contentWidth, fontScale } = useLayout();
  const hasBadges = !entry || contentWidth >= MIN_BADGES_WIDTH * fontScale;
  const premiereDayMs = getPremiereDayMs(anime);
  const date = premiereDayMs === undefined ? undefined : getUtcDate(formatTimestamp(premiereDayMs));
  const facts = [
    date &&
      t(isLateNightPremiere ? 'season.lateNightPremiere' : 'season.premiere', {
        date: formatShortDate(date),
        weekday: formatShortWeekday(date),
      }),
    !date && airingStatus === 'upcoming' && t('season.noPremiere'),
    studios.map(formatStudio).join(' / '),
  ].filter(Boolean);

  return (
    <AnimeRow
      testID={`season-title-${animeId}`}
      anime={isCoverCached ? anime : undefined}
      title={title}
      style={styles.row}
      actions={
        entry ? (
          <QuickAddButton anime={anime} />
        ) : (
          <IconButton
            variant="tinted"
            icon="add"
            label={t('season.add', { title })}
            onPress={() => applyEdit({ type: 'status', status: 'want' })}
          />
        )
      }
      onPress={() => openDetail(animeId, anime)}
    >
      {facts.length > 0 && (
        <AppText variant="caption" color="bodyText" numberOfLines={2}>
          {facts.join(' · ')}
        </AppText>
      )}
      {/* One line, so that adding a title does not move the rows below it. */}
      <View style={styles.tags}>
        {hasBadges && (
          <View style={styles.tags}>
            <CatalogueBadges anime={anime} />
          </View>
        )}
        {entry ? (
          <LibraryStatusTag animeId={animeId} />
        ) : (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.genres}>
            {genres.map(formatGenre).join(' · ')}
          </AppText>
        )}
      </View>
      {finishedPrequelId !== undefined && (
        <NoteLine
          icon="play-forward"
          color="success"
          text={t('season.sequelOf', { title: formatTitle(finishedPrequelId, prequel) })}
        />
      )}
      {reason && (
        <NoteLine
          icon="sparkles"
          color="accentBright"
          text={t(`season.reason.${reason.basis}`, {
            name: reason.kind === 'studio' ? formatStudio(reason.resource) : formatGenre(reason.resource),
            count: reason.titleCount,
            score: HIGH_SCORE,
          })}
        />
      )}
    </AnimeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, margin: ROW_MARGIN },
  tags: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  genres: { flex: 1, marginLeft: 2 },
  note: { flexDirection: 'row', gap: 6 },
  noteIcon: { paddingTop: 2 },
  noteText: { flex: 1 },
});
