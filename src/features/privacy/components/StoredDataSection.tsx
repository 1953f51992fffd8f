import prettyBytes from 'pretty-bytes';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { useTranslation } from '@/i18n/useTranslation';
import { STORAGE_CATEGORIES, type StorageCategory } from '@/storage/measureStorage';
import { colors, radii, spacing } from '@/theme';

import { PrivacySection } from './PrivacySection';
import type { UsageState } from '../hooks/useStorageUsage';
import { useStoredCountLabels } from '../hooks/useStoredCountLabels';

const BAR_HEIGHT = 12;
const CATEGORY_COLORS: Record<StorageCategory, string> = {
  library: colors.accent,
  metadata: colors.info,
  covers: colors.bodyText,
  details: colors.success,
  schedule: colors.warning,
  preferences: colors.favourite,
};

export function StoredDataSection({ usage, onRetry }: { usage: UsageState; onRetry: () => void }) {
  const { t } = useTranslation();
  const sizes = typeof usage === 'object' ? usage : undefined;
  const countLabels = useStoredCountLabels(sizes);

  return (
    <PrivacySection
      title={t('privacy.stored.title')}
      trailing={
        sizes && (
          <AppText variant="label" color="accentText" testID="stored-total-size">
            {prettyBytes(sizes.totalByteCount)}
          </AppText>
        )
      }
      footer={
        <AppText variant="caption" color="secondaryText">
          {t(Platform.OS === 'web' ? 'privacy.stored.otherCoversOnWeb' : 'privacy.stored.otherCovers')}
        </AppText>
      }
    >
      <View style={styles.content}>
        {usage === 'loading' && (
          <Skeleton>
            <SkeletonBlock width="100%" height={BAR_HEIGHT} borderRadius={radii.pill} />
          </Skeleton>
        )}
        {usage === 'failed' && (
          <Banner
            tone="warning"
            icon="alert-circle-outline"
            title={t('privacy.stored.failed')}
            action={{ label: t('common.actions.retry'), onPress: onRetry }}
          />
        )}
        {sizes && (
          <View aria-hidden style={styles.bar}>
            {STORAGE_CATEGORIES.filter((category) => sizes.byteCounts[category] > 0).map((category) => (
              <View
                key={category}
                style={[
                  styles.barSegment,
                  { flexGrow: sizes.byteCounts[category], backgroundColor: CATEGORY_COLORS[category] },
                ]}
              />
            ))}
          </View>
        )}
        {STORAGE_CATEGORIES.map((category) => (
          <View key={category} testID={`stored-${category}`} style={styles.row}>
            <View style={[styles.swatch, { backgroundColor: CATEGORY_COLORS[category] }]} />
            <View style={styles.rowText}>
              <AppText variant="label">{t(`privacy.stored.${category}`)}</AppText>
              <AppText variant="caption" color="secondaryText">
                {countLabels[category]}
              </AppText>
            </View>
            {sizes && <AppText color="bodyText">{prettyBytes(sizes.byteCounts[category])}</AppText>}
          </View>
        ))}
      </View>
    </PrivacySection>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: spacing.lg },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  barSegment: { minWidth: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  rowText: { flex: 1 },
});
