import { type ComponentType, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { createLazyModule, type LazyModule } from '@/components/createLazyModule';
import { RequestErrorState } from '@/components/feedback/EmptyState';
import { MessageScreen } from '@/components/feedback/MessageScreen';
import { colors } from '@/theme';

interface ScreenModule {
  default: ComponentType;
}

export const lazyScreenModules: LazyModule<ScreenModule>[] = [];

export function createLazyScreen(importScreen: () => Promise<ScreenModule>): ComponentType {
  const lazyModule = createLazyModule(async () => {
    const [screenModule, { addScreenMessages }] = await Promise.all([
      importScreen(),
      import('@/i18n/addScreenMessages'),
    ]);
    addScreenMessages();
    return screenModule;
  });
  lazyScreenModules.push(lazyModule);

  return function LazyScreen() {
    const { t } = useTranslation();
    const [result, setResult] = useState<ScreenModule | 'loading' | 'failed'>(
      lazyModule.getLoaded() ?? 'loading',
    );
    useEffect(() => {
      if (result === 'loading') lazyModule.load().then(setResult, () => setResult('failed'));
    }, [result]);

    if (typeof result === 'object') return <result.default />;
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
