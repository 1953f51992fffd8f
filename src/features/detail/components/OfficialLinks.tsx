import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { AnimeDetail } from '@mitacho/core/catalogue/animeDetail';

import { ExternalLink } from './ExternalLink';

export function OfficialLinks({ detail: { anime, trailerUrl } }: { detail: AnimeDetail }) {
  const { t } = useTranslation();
  const { officialSiteUrl, xUrl } = anime;
  if (!officialSiteUrl && !xUrl && !trailerUrl) return null;
  return (
    <View style={styles.row}>
      {trailerUrl && (
        <ExternalLink buttonIcon="play-circle-outline" label={t('detail.links.trailer')} url={trailerUrl} />
      )}
      {officialSiteUrl && (
        <ExternalLink
          buttonIcon="globe-outline"
          label={t('detail.links.officialSite')}
          url={officialSiteUrl}
        />
      )}
      {xUrl && <ExternalLink buttonIcon="at" label={t('detail.links.x')} url={xUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
