import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { DataSection, ImportSourcesSheet } from '@/features/backup';
import { RemindersSection } from '@/features/reminders';
import { StorageSection } from '@/features/sync';
import type { SettingsSheetName } from '@/hooks/useMoveInActions';
import { useTranslation } from '@/i18n/useTranslation';

import { AboutSection } from '../components/AboutSection';
import { EvictionBanner } from '../components/EvictionBanner';
import { LanguageSection } from '../components/LanguageSection';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { sheet } = useLocalSearchParams<{ sheet?: SettingsSheetName }>();
  const [isImportOpen, setIsImportOpen] = useState(sheet === 'import');
  // Otherwise a reload of the page would open the sheet again.
  useEffect(() => {
    if (sheet) router.setParams({ sheet: undefined });
  }, [sheet]);

  return (
    <Screen isSubPage title={t('settings.title')}>
      <ScreenScrollView>
        <StorageSection isJoinRequested={sheet === 'join'} />
        <EvictionBanner />
        <DataSection />
        <RemindersSection />
        <LanguageSection />
        <AboutSection />
      </ScreenScrollView>
      {isImportOpen && <ImportSourcesSheet onClose={() => setIsImportOpen(false)} />}
    </Screen>
  );
}
