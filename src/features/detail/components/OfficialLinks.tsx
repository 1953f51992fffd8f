import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { ExternalLink } from './ExternalLink';

export function OfficialLinks({ anime: { officialSiteUrl, xUrl } }: { anime: AnimeCache }) {
  const { t } = useTranslation();
  if (!officialSiteUrl && !xUrl) return null;
  return (
    <View style={styles.row}>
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
