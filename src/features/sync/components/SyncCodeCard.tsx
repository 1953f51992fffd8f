import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, MONOSPACE_FONT_FAMILY, radii, spacing } from '@/theme';

import { ErrorText } from './ErrorText';
import { useSyncCode } from '../hooks/useSyncCode';

const MAX_CODE_FONT_SIZE = 22;
/** The width of a formatted code in font sizes, and the margins around it inside a dialog. */
const CODE_WIDTH_EM = 15;
const HORIZONTAL_MARGIN = 110;

/** Shows the sync code with a button that copies it. */
export function SyncCodeCard({ buttonVariant }: { buttonVariant?: ButtonProps['variant'] }) {
  const { t } = useTranslation();
  const { code, unconfirmedCode, copyResult, copyCode } = useSyncCode();
  const fontSize = Math.min(
    MAX_CODE_FONT_SIZE,
    (useWindowDimensions().width - HORIZONTAL_MARGIN) / CODE_WIDTH_EM,
  );
  const isCopied = copyResult === 'copied';
  return (
    <View style={styles.card}>
      <View style={styles.codeBox}>
        {code ? (
          <AppText testID="sync-code" selectable variant="title" style={[styles.code, { fontSize }]}>
            {code}
          </AppText>
        ) : (
          <AppText color="secondaryText">{t(code === null ? 'sync.code.missing' : 'common.loading')}</AppText>
        )}
      </View>
      {unconfirmedCode && (
        <Banner
          icon="warning-outline"
          tone="warning"
          title={t('sync.code.unconfirmed')}
          message={t('sync.code.unconfirmedHint', { code: unconfirmedCode })}
        />
      )}
      {copyResult === 'failed' && <ErrorText message={t('sync.code.copyFailed')} />}
      <Button
        variant={buttonVariant}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'sync.code.copied' : 'sync.code.copy')}
        disabled={!code}
        onPress={copyCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  codeBox: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  code: { fontFamily: MONOSPACE_FONT_FAMILY, textAlign: 'center' },
});
