import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { getI18n, selectSupportedLanguage } from '@/i18n/getI18n';

function useDeviceLanguage() {
  return selectSupportedLanguage(useLocales().map((locale) => locale.languageCode));
}

/** For what is shown before the stored settings are available. */
export function DeviceLanguageProvider({ children }: { children: ReactNode }) {
  return <I18nextProvider i18n={getI18n(useDeviceLanguage())}>{children}</I18nextProvider>;
}

export function AppLanguageProvider({ children }: { children: ReactNode }) {
  const deviceLanguage = useDeviceLanguage();
  const setting = useAppSelector((state) => state.settings.appLanguage);
  const language = setting === 'system' ? deviceLanguage : setting;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>;
}
