import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { settingsChanged } from '@/store/settings/settingsSlice';
import { spacing } from '@/theme';

import { usePrefersEnglish } from '../hooks/usePrefersEnglish';

/** Switches the synopsis, the episode titles and the credits of every title. */
export function LanguageButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prefersEnglish = usePrefersEnglish();
  return (
    <Button
      variant="text"
      icon="language-outline"
      label={t(prefersEnglish ? 'detail.synopsis.showJapanese' : 'detail.synopsis.showEnglish')}
      style={styles.button}
      onPress={() => dispatch(settingsChanged({ detailLanguage: prefersEnglish ? 'ja' : 'en' }))}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '60%', marginRight: -spacing.sm } });
