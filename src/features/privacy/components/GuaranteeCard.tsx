import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, radii, spacing } from '@/theme';

const CLAIMS = ['noAccount', 'noAds', 'noAnalytics', 'noTracking'] as const;

export function GuaranteeCard() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name="shield-checkmark" size={30} color="onAccent" />
      </View>
      <AppText variant="heading" headingLevel={2} style={styles.centered}>
        {t('privacy.summary.title')}
      </AppText>
      <AppText color="bodyText" style={styles.centered}>
        {t('privacy.summary.message')}
      </AppText>
      <View style={styles.claims}>
        {CLAIMS.map((claim) => (
          <View key={claim} style={[styles.claim, isWide && styles.wideClaim]}>
            <Icon name="checkmark-circle" size={16} color="success" />
            <AppText variant="captionBold" style={styles.claimLabel}>
              {t(`privacy.summary.${claim}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentTint,
  },
  iconCircle: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
  centered: { textAlign: 'center' },
  claims: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  claim: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  wideClaim: { flexBasis: '20%', justifyContent: 'center' },
  claimLabel: { flexShrink: 1 },
});
