import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { useLayout } from '@/hooks/useLayout';

import { renderScreenBoundary } from '../components/InactiveScreenBoundary';
import { TabBar } from '../components/TabBar';
import { TABS } from '../tabs';

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <TabBar
      activeRouteName={activeRouteName}
      onSelect={({ routeName }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
        if (routeName !== activeRouteName) navigation.navigate(routeName);
      }}
    />
  );
}

export default function TabLayout() {
  const { hasTopNavigation } = useLayout();
  return (
    <Tabs
      tabBar={renderTabBar}
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false, tabBarPosition: hasTopNavigation ? 'top' : 'bottom' }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
