import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useLayout } from '@/hooks/useLayout';

import { renderScreenBoundary } from '../components/InactiveScreenBoundary';
import { TabBar } from '../components/TabBar';

/** A sub-page covers the tabs, so it repeats their top navigation. */
function SubPageLayout({ children }: { children: ReactNode }) {
  const router = useRouter();
  const { hasTopNavigation } = useLayout();
  return (
    <>
      {hasTopNavigation && <TabBar onSelect={({ href }) => router.dismissTo(href)} />}
      {children}
    </>
  );
}

export function renderStackScreen({ route, children }: { route: { name: string }; children: ReactNode }) {
  return renderScreenBoundary({
    children: route.name === '(tabs)' ? children : <SubPageLayout>{children}</SubPageLayout>,
  });
}
