import type { ReactNode } from 'react';

import { EmptyState, RequestErrorState } from '@/components/feedback/EmptyState';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { useTranslation } from '@/i18n/useTranslation';

interface RequestPlaceholderProps {
  request: OnlineQuery<unknown>;
  errorTitle: string;
  skeleton: ReactNode;
}

/** Shows why the data of `request` is not there yet. */
export function RequestPlaceholder({
  request: { state, retry },
  errorTitle,
  skeleton,
}: RequestPlaceholderProps) {
  const { t } = useTranslation();
  if (state.type === 'failed')
    return <RequestErrorState title={errorTitle} code={state.code} onRetry={retry} />;
  if (state.type !== 'offline') return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('search.offline.emptyTitle')}
      message={t('search.offline.message')}
    />
  );
}
