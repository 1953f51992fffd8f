import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';
import type { AnimeDetail } from '@mitacho/core/catalogue/animeDetail';

import { ExternalLink } from './ExternalLink';

export function StreamingLinks({ services }: { services: NonNullable<AnimeDetail['streamingServices']> }) {
  const { t } = useTranslation();
  return (
    <View testID="detail-streaming" style={styles.container}>
      <View style={styles.links}>
        {services.map(({ name, url }) => (
          <View key={name} style={styles.link}>
            <ExternalLink buttonIcon="open-outline" label={name} url={url} />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('detail.streaming.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  link: { maxWidth: '100%' },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
