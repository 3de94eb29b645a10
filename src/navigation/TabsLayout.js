import { Tabs } from 'expo-router/js-tabs';

import { TabBarClearanceContext } from '../components/layout/Screen';
import { TabBar, TABS, useTabBarOffset } from '../components/layout/TabBar';
import { sizes } from '../theme';

export function TabsLayout() {
  return (
    <TabBarClearanceContext value={useTabBarOffset() + sizes.tabBar}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name} />
        ))}
      </Tabs>
    </TabBarClearanceContext>
  );
}
