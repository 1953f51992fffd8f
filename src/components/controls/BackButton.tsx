import { useRouter } from 'expo-router';

import { useTranslation } from '@/i18n/useTranslation';

import { IconButton } from './IconButton';

/** Opens the library when there is no screen to return to, as after a deep link. */
export function BackButton() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      variant="outlined"
      icon="arrow-back"
      label={t('common.actions.back')}
      onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
    />
  );
}
