import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import type { StoredDocument } from '@/sync/SyncClient';
import { colors, MONOSPACE_FONT_FAMILY, radii, spacing } from '@/theme';

/** Exceeds the visible lines. A long note's ciphertext would be slow to lay out. */
const MAX_CIPHERTEXT_LENGTH = 500;

function GroupLabel({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.groupLabel}>
      <Icon name={icon} size={18} color="accentText" />
      <AppText variant="label" style={styles.shrinking}>
        {label}
      </AppText>
    </View>
  );
}

/** Shows the fields under their stored names. A preview has no ciphertext, because there is no key yet. */
export function DocumentFields({ document, isPreview }: { document: StoredDocument; isPreview?: boolean }) {
  const { t } = useTranslation();
  const { plainFields, ciphertext } = document;
  return (
    <>
      <AppText color="bodyText">{t(`privacy.cloudEntry.${isPreview ? 'preview' : 'fromServer'}`)}</AppText>
      <View style={styles.group}>
        <GroupLabel icon="eye-outline" label={t('privacy.cloudEntry.readable')} />
        <View testID="cloud-entry-readable" style={styles.box}>
          {Object.keys(plainFields)
            .sort()
            .map((name) => (
              <View key={name} accessible style={styles.field}>
                <AppText variant="caption" color="secondaryText" style={styles.code}>
                  {name}
                </AppText>
                <AppText variant="caption" style={[styles.code, styles.value]}>
                  {String(plainFields[name])}
                </AppText>
              </View>
            ))}
        </View>
      </View>
      {(isPreview || ciphertext !== undefined) && (
        <View style={styles.group}>
          <GroupLabel icon="lock-closed-outline" label={t('privacy.cloudEntry.encrypted')} />
          <AppText variant="caption" color="bodyText">
            {t('privacy.cloudEntry.encryptedDescription')}
          </AppText>
          {ciphertext !== undefined && (
            <View aria-hidden testID="cloud-entry-ciphertext" style={styles.box}>
              <AppText variant="caption" color="secondaryText" numberOfLines={4} style={styles.code}>
                {ciphertext.slice(0, MAX_CIPHERTEXT_LENGTH)}
              </AppText>
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  groupLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  box: { gap: spacing.xs, padding: 10, borderRadius: radii.input, backgroundColor: colors.background },
  field: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  code: { fontFamily: MONOSPACE_FONT_FAMILY },
  value: { flexGrow: 1, textAlign: 'right' },
});
