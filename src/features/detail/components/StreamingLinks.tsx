import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { AnimeDetail } from '@mitacho/core/catalogue/animeDetail';

import { ExternalLink } from './ExternalLink';

/** The catalogue lists the worldwide services first, and then up to a dozen regional ones. */
const COLLAPSED_SERVICE_COUNT = 3;

export function StreamingLinks({ services }: { services: NonNullable<AnimeDetail['streamingServices']> }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && services.length > COLLAPSED_SERVICE_COUNT + 1;
  return (
    <View testID="detail-streaming" style={styles.container}>
      <View style={styles.links}>
        {(isCollapsed ? services.slice(0, COLLAPSED_SERVICE_COUNT) : services).map(({ name, url }) => (
          <View key={name} style={styles.link}>
            <ExternalLink buttonIcon="open-outline" label={name} url={url} />
          </View>
        ))}
        {isCollapsed && (
          <Button
            variant="text"
            label={t('detail.list.showAll', { total: services.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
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
