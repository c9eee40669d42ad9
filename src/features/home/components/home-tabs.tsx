import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { AboveTabBar } from '@/components/screen';
import { TabBar } from '@/components/tab-bar';

const TABS = [
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'people', label: 'People', icon: 'people' },
  { route: 'reports', label: 'Reports', icon: 'reports' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

function renderBar({ state, navigation }: BottomTabBarProps) {
  const tabs = TABS.map(({ route, ...tab }) => ({
    ...tab,
    current: state.routes[state.index]?.name === route,
    onPress: () => navigation.navigate(route),
  }));
  return <TabBar tabs={tabs} addLabel="Add transaction" onAdd={() => router.navigate('/transaction-form')} />;
}

export function HomeTabs() {
  return (
    <AboveTabBar value>
      <Tabs tabBar={renderBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
      </Tabs>
    </AboveTabBar>
  );
}
