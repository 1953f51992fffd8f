import { useTranslation } from '@/i18n/useTranslation';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { Tag } from '../Tag';

/** The format and the catalogue's score, as the `badges` of a poster. */
export function CatalogueBadges({ anime }: { anime: AnimeCache }) {
  const { t } = useTranslation();
  const score = anime.communityScore?.toFixed(1);
  return (
    <>
      {anime.mediaType && <Tag color="accentBright" label={t(`common.mediaType.${anime.mediaType}`)} />}
      {score && (
        <Tag
          icon="star"
          color="warning"
          label={score}
          accessibleLabel={t('common.communityScore', { score })}
        />
      )}
    </>
  );
}
