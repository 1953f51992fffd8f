import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { getI18n, selectSupportedLanguage } from '@/i18n/getI18n';
import { I18nContext } from '@/i18n/useTranslation';

function useDeviceLanguage() {
  return selectSupportedLanguage(useLocales().map((locale) => locale.languageCode));
}

/** For what is shown before the stored settings are available. */
export function DeviceLanguageProvider({ children }: { children: ReactNode }) {
  return <I18nContext value={getI18n(useDeviceLanguage())}>{children}</I18nContext>;
}

export function AppLanguageProvider({ children }: { children: ReactNode }) {
  const deviceLanguage = useDeviceLanguage();
  const setting = useAppSelector((state) => state.settings.appLanguage);
  const language = setting === 'system' ? deviceLanguage : setting;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return <I18nContext value={getI18n(language)}>{children}</I18nContext>;
}
