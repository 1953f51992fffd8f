import { useState } from 'react';

import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { getPreferredTitle, TITLE_LANGUAGES } from '@mitacho/core/catalogue/anime';
import { APP_LANGUAGE_SETTINGS } from '@mitacho/core/settings';

const EXAMPLE_TITLES = {
  titleJa: '進撃の巨人',
  titleRomaji: 'Shingeki no Kyojin',
  titleEn: 'Attack on Titan',
};

export function LanguageSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { titleLang, appLanguage } = useAppSelector((state) => state.settings);
  const [openSheet, setOpenSheet] = useState<'titleLanguage' | 'appLanguage'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <SettingsGroup title={t('settings.language.title')}>
        <SettingsRow
          icon="text"
          label={t('settings.language.titleLanguage')}
          value={t(`settings.language.titleLanguages.${titleLang}`)}
          onPress={() => setOpenSheet('titleLanguage')}
        />
        <SettingsRow
          icon="language"
          label={t('settings.language.appLanguage')}
          value={t(`settings.language.appLanguages.${appLanguage}`)}
          onPress={() => setOpenSheet('appLanguage')}
        />
      </SettingsGroup>
      {openSheet === 'titleLanguage' && (
        <OptionSheet
          title={t('settings.language.titleLanguage')}
          options={TITLE_LANGUAGES.map((value) => ({
            value,
            label: t(`settings.language.titleLanguages.${value}`),
            description: getPreferredTitle(EXAMPLE_TITLES, value),
          }))}
          value={titleLang}
          onSelect={(value) => dispatch(settingsChanged({ titleLang: value }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appLanguage' && (
        <OptionSheet
          title={t('settings.language.appLanguage')}
          options={APP_LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: t(`settings.language.appLanguages.${value}`),
            description: value === 'system' ? t('settings.language.systemHint') : undefined,
          }))}
          value={appLanguage}
          onSelect={(value) => dispatch(settingsChanged({ appLanguage: value }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
