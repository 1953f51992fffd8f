import { useRouter } from 'expo-router';

import { useTranslation } from '@/i18n/useTranslation';

import { EmptyState } from './EmptyState';
import { Button } from '../controls/Button';
import { Screen, ScreenScrollView } from '../Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen isSubPage title={t('common.appName')}>
      <ScreenScrollView>
        <EmptyState
          icon="compass-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
