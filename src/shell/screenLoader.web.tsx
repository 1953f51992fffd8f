import { type ComponentType, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { RequestErrorState } from '@/components/feedback/EmptyState';
import { MessageScreen } from '@/components/feedback/MessageScreen';
import { useTranslation } from '@/i18n/useTranslation';
import { colors } from '@/theme';

type Screens = typeof import('./screens');

/** Lets Library mount its hidden segments first. */
const PRELOAD_DELAY_MS = 1_000;

let loadedScreens: Screens | undefined;

async function loadScreens(): Promise<Screens> {
  return (loadedScreens ??= await import('./screens'));
}

/**
 * The router's `asyncRoutes` uses `React.lazy`, which caches a failed download until the page is
 * reloaded and suspends even for a preloaded module.
 */
export function getScreen(name: keyof Screens): ComponentType {
  return function LazyScreen() {
    const { t } = useTranslation();
    const [result, setResult] = useState<Screens | 'loading' | 'failed'>(loadedScreens ?? 'loading');
    useEffect(() => {
      if (result === 'loading') loadScreens().then(setResult, () => setResult('failed'));
    }, [result]);

    if (typeof result === 'object') {
      const Screen = result[name];
      return <Screen />;
    }
    return (
      <MessageScreen>
        {result === 'failed' ? (
          <RequestErrorState
            title={t('common.screenLoadFailed')}
            code="network"
            onRetry={() => setResult('loading')}
          />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        )}
      </MessageScreen>
    );
  };
}

/** Lets every screen open without a download, and offline. After a failed download, the next screen to open retries it. */
export function useScreenPreload(): void {
  useEffect(() => {
    const timer = setTimeout(() => void loadScreens().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
