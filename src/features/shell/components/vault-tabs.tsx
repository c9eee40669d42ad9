import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar } from '@/components/controls/tab-bar';
import { AboveTabBar } from '@/components/layout/screen';
import { useFormStart } from '@/features/transactions/use-form-start';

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

/** Keeps the start of a new entry at hand, so that the plus opens its form without asking the books. */
function FormReadAhead() {
  useFormStart({});
  return null;
}

export function VaultTabs() {
  return (
    <AboveTabBar value>
      <Tabs tabBar={renderBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
      </Tabs>
      <FormReadAhead />
    </AboveTabBar>
  );
}
