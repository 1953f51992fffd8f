import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { MessageScreen } from '@/components/feedback/MessageScreen';
import { useTranslation } from '@/i18n/useTranslation';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        isError
        icon="warning-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button icon="refresh" label={t('common.actions.retry')} onPress={() => void retry()} />
      </EmptyState>
    </MessageScreen>
  );
}
