import Constants from 'expo-constants';
import { useRouter } from 'expo-router';

import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';
import { useTranslation } from '@/i18n/useTranslation';

export function AboutSection() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <SettingsGroup title={t('settings.about.title')}>
      <SettingsRow
        icon="shield-checkmark-outline"
        label={t('settings.about.privacy')}
        description={t('settings.about.privacyStatement')}
        onPress={() => router.navigate('/settings/privacy')}
      />
      <SettingsRow
        icon="information-circle-outline"
        label={t('settings.about.version')}
        value={Constants.expoConfig?.version}
      />
    </SettingsGroup>
  );
}
