import { Tabs } from 'expo-router/js-tabs';

import { useLayout } from '@/hooks/useLayout';

import { renderScreenBoundary } from '../components/InactiveScreenBoundary';
import { TabBar } from '../components/TabBar';
import { TABS } from '../tabs';

interface NavigatorProps {
  state: { index: number; routes: { name: string }[] };
  navigation: { navigate: (routeName: string) => void };
}

function renderTabBar({ state, navigation }: NavigatorProps) {
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <TabBar
      activeRouteName={activeRouteName}
      onSelect={({ routeName }) => {
        if (routeName !== activeRouteName) navigation.navigate(routeName);
      }}
    />
  );
}

export default function TabLayout() {
  const { hasTopNavigation } = useLayout();
  return (
    <Tabs
      // A change of `tabBarPosition` would move the screens in the document. That resets their scroll
      // offsets without an event, which leaves a virtualized list blank.
      layout={(props) => (
        <>
          {hasTopNavigation && renderTabBar(props)}
          {props.children}
        </>
      )}
      tabBar={(props) => !hasTopNavigation && renderTabBar(props)}
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
