import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsTablet } from '@/hooks/useIsTablet';
import { CustomersScreen } from '@/screens/customers/CustomersScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { TransactionsScreen } from '@/screens/transactions/TransactionsScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Items" component={ItemsScreen} />
      <Tab.Screen name="Transactions" component={TransactionsScreen} />
    </Tab.Navigator>
  );
}
