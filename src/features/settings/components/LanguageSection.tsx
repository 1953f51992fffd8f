import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { getPreferredTitle, TITLE_LANGUAGES } from '@mitacho/core/catalogue/anime';
import { APP_LANGUAGE_SETTINGS } from '@mitacho/core/settings';

const EXAMPLE_TITLES = {
  titleJa: '進撃の巨人',
  titleRomaji: 'Shingeki no Kyojin',
  titleEn: 'Attack on Titan',
};

export function LanguageSection() {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.language' });
  const dispatch = useAppDispatch();
  const { titleLang, appLanguage } = useAppSelector((state) => state.settings);
  const [openSheet, setOpenSheet] = useState<'titleLanguage' | 'appLanguage'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <SettingsGroup title={t('title')}>
        <SettingsRow
          icon="text"
          label={t('titleLanguage')}
          value={t(`titleLanguages.${titleLang}`)}
          onPress={() => setOpenSheet('titleLanguage')}
        />
        <SettingsRow
          icon="language"
          label={t('appLanguage')}
          value={t(`appLanguages.${appLanguage}`)}
          onPress={() => setOpenSheet('appLanguage')}
        />
      </SettingsGroup>
      {openSheet === 'titleLanguage' && (
        <OptionSheet
          title={t('titleLanguage')}
          options={TITLE_LANGUAGES.map((value) => ({
            value,
            label: t(`titleLanguages.${value}`),
            description: getPreferredTitle(EXAMPLE_TITLES, value),
          }))}
          value={titleLang}
          onSelect={(value) => dispatch(settingsChanged({ titleLang: value }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appLanguage' && (
        <OptionSheet
          title={t('appLanguage')}
          options={APP_LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: t(`appLanguages.${value}`),
            description: value === 'system' ? t('systemHint') : undefined,
          }))}
          value={appLanguage}
          onSelect={(value) => dispatch(settingsChanged({ appLanguage: value }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
