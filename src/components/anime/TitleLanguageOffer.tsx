import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsTitleLanguageOffered } from '@/store/backup/backupSelectors';
import { titleLanguageOfferAnswered } from '@/store/backup/backupSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { spacing } from '@/theme';
import type { TitleLanguage } from '@mitacho/core/catalogue/anime';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Button } from '../controls/Button';

export function useIsTitleLanguageOffered(): boolean {
  const { language } = useTranslation();
  return useAppSelector(selectIsTitleLanguageOffered) && language === 'en';
}

/** Shown after the first import or join in the English interface, where titles are still in Japanese by default. */
export function TitleLanguageOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useIsTitleLanguageOffered()) return null;

  function selectLanguage(titleLang: TitleLanguage) {
    dispatch(settingsChanged({ titleLang }));
    dispatch(titleLanguageOfferAnswered());
  }

  return (
    <Card testID="title-language-offer" style={styles.card}>
      <AppText variant="label" style={styles.title}>
        {t('backup.titleLanguageOffer.title')}
      </AppText>
      <View style={styles.choices}>
        {(['en', 'romaji', 'ja'] as const).map((language) => (
          <Button
            key={language}
            variant="text"
            label={t(`backup.titleLanguageOffer.${language}`)}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingTop: spacing.md },
  title: { textAlign: 'center' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
