import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';

import { useJoinForm } from '../hooks/useJoinForm';

/** Latin letters and digits, without suggestions that would add the code to the keyboard's dictionary. */
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

interface JoinSheetProps {
  hasExistingCloudCopy: boolean;
  onClose: () => void;
}

export function JoinSheet({ hasExistingCloudCopy, onClose }: JoinSheetProps) {
  const { t } = useTranslation();
  const { text, isBusy, errorMessage, changeText, submitCode } = useJoinForm(onClose);
  // A dialog, so that a tap outside it cannot discard a half-typed code.
  return (
    <BottomSheet
      isDialog
      title={t('sync.join.title')}
      onClose={onClose}
      footer={<Button label={t('sync.join.action')} isBusy={isBusy} onPress={submitCode} />}
    >
      <TextField
        testID="sync-code-input"
        label={t('sync.code.title')}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        spellCheck={false}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="go"
        blurOnSubmit={false}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <AppText color="bodyText">{t('sync.join.message')}</AppText>
      {hasExistingCloudCopy && (
        <Banner
          icon="warning-outline"
          tone="warning"
          title={t('sync.join.existingCloudCopy')}
          message={t('sync.join.existingCloudCopyHint')}
        />
      )}
    </BottomSheet>
  );
}
