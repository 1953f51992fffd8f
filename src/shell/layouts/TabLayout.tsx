import { Tabs } from 'expo-router/js-tabs';

import { useLayout } from '@/hooks/useLayout';

import { renderScreenBoundary } from '../components/InactiveScreenBoundary';
import { TabBar } from '../components/TabBar';
import { TABS } from '../tabs';

export default function TabLayout() {
  const { hasTopNavigation } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false, tabBarPosition: hasTopNavigation ? 'top' : 'bottom' }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
