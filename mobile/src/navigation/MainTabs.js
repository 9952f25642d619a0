import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadCount } from '../screens/reports/hooks/useUnreadCount.js';
import { TabStack } from './stacks.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const unreadCounts = { ReportsTab: useUnreadCount() };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar unreadCounts={unreadCounts} {...tabBarProps} />}
    >
      <Tabs.Screen name="DashboardTab" component={TabStack} />
      <Tabs.Screen name="ScenariosTab" component={TabStack} />
      <Tabs.Screen name="ReportsTab" component={TabStack} />
      <Tabs.Screen name="AccountTab" component={TabStack} />
    </Tabs.Navigator>
  );
}
