import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { colors, radii, spacing } from '@/theme';

import { ErrorText } from './ErrorText';
import { IconParagraph } from './IconParagraph';
import { useSyncCode } from '../hooks/useSyncCode';

const MAX_CODE_FONT_SIZE = 24;
/** The window width, in font sizes, that fits the code and its margins on one line. */
const CODE_LINE_WIDTH_EM = 18.5;

interface SyncCodeSheetProps {
  onReplace: () => void;
  onClose: () => void;
}

export function SyncCodeSheet({ onReplace, onClose }: SyncCodeSheetProps) {
  const { t } = useTranslation();
  const { code, copyResult, copyCode } = useSyncCode();
  const fontSize = Math.min(MAX_CODE_FONT_SIZE, useWindowDimensions().width / CODE_LINE_WIDTH_EM);
  const isCopied = copyResult === 'copied';

  const footer = (
    <>
      {copyResult === 'failed' && <ErrorText message={t('sync.code.copyFailed')} />}
      <Button
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'sync.code.copied' : 'sync.code.copy')}
        disabled={!code}
        onPress={copyCode}
      />
      <Button variant="secondary" label={t('sync.code.replace')} onPress={onReplace} />
    </>
  );
  return (
    <BottomSheet title={t('sync.code.title')} footer={footer} onClose={onClose}>
      <View style={styles.codeBox}>
        {code ? (
          <AppText testID="sync-code" selectable variant="title" style={[styles.code, { fontSize }]}>
            {code}
          </AppText>
        ) : (
          <AppText color="secondaryText">{t(code === null ? 'sync.code.missing' : 'common.loading')}</AppText>
        )}
      </View>
      <IconParagraph icon="phone-portrait-outline" text={t('sync.code.usage')} />
      <IconParagraph icon="lock-closed-outline" text={t('sync.code.securityHint')} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), textAlign: 'center' },
});
