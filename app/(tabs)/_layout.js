import { Tabs } from 'expo-router/js-tabs';
import { TabBar, TABS } from '../../src/components/app/TabBar';
import { TabScene } from '../../src/components/app/TabScene';
import { useLayout } from '../../src/hooks/theme';

export default function TabsLayout() {
  const { hasRail } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
