import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { PosterCard } from '@/components/anime/PosterCard';
import { PublicListContext } from '@/components/anime/PublicListContext';
import { AppText } from '@/components/AppText';
import { LIST_FOCUS_PROPS } from '@/components/listFocusProps';
import { Tag } from '@/components/Tag';
import { LibraryStatusTag } from '@/features/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import type { detail } from '@/i18n/en/detail';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { Relation } from '@mitacho/core/catalogue/animeDetail';

const CARD_WIDTH = 124;
const CARD_MARGIN = spacing.md / 2;

/** Keyed by the catalogue's name in lower case, because its capitalization varies. */
const MESSAGE_KEY_BY_RELATION: Partial<Record<string, keyof typeof detail.relations>> = {
  sequel: 'sequel',
  prequel: 'prequel',
  'side story': 'sideStory',
  'parent story': 'parentStory',
  'full story': 'fullStory',
  summary: 'summary',
  'spin-off': 'spinOff',
  'alternative version': 'alternativeVersion',
  'alternative setting': 'alternativeSetting',
  character: 'character',
};

function RelatedCard({
  relation: {
    relatedId,
    relation,
    title,
    titleJa = null,
    titleEn = null,
    imageUrl = '',
    year = null,
    season = null,
  },
}: {
  relation: Relation;
}) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const { formatSeason } = useFormatters();
  const openDetail = useOpenDetail();
  return (
    <PosterCard
      anime={{ animeId: relatedId, imageUrl }}
      title={formatTitle(relatedId, { titleRomaji: title, titleJa, titleEn })}
      testID={`detail-related-${relatedId}`}
      style={styles.card}
      badges={
        <>
          <Tag
            color="accentBright"
            label={t(`detail.relations.${MESSAGE_KEY_BY_RELATION[relation.toLowerCase()] ?? 'other'}`)}
          />
          <LibraryStatusTag animeId={relatedId} />
        </>
      }
      onPress={() => openDetail(relatedId)}
    >
      {year !== null && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {formatSeason({ year, season })}
        </AppText>
      )}
    </PosterCard>
  );
}

export function RelatedStrip({ relations }: { relations: Relation[] }) {
  return (
    <PublicListContext value>
      <FlashList
        {...LIST_FOCUS_PROPS}
        horizontal
        data={relations}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => <RelatedCard relation={item} />}
      />
    </PublicListContext>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg - CARD_MARGIN },
  card: { width: CARD_WIDTH, marginHorizontal: CARD_MARGIN },
});
