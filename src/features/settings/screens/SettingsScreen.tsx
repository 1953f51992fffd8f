import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { DataSection } from '@/features/backup';
import { StorageSection } from '@/features/sync';

import { AboutSection } from '../components/AboutSection';
import { LanguageSection } from '../components/LanguageSection';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isSubPage title={t('settings.title')}>
      <ScreenScrollView>
        <StorageSection />
        <DataSection />
        <LanguageSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
