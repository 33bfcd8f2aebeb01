import { Tabs } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import UserRound from 'lucide-react-native/icons/user-round';

import { useInterruptedRequestRecovery } from '@/modules/product-requests/hooks/useInterruptedRequestRecovery';

import { FloatingTabBar } from './FloatingTabBar';

const TABS = [
  { name: 'index', title: 'Search', Icon: Search },
  { name: 'discover', title: 'Discover', Icon: Compass },
  { name: 'list', title: 'List', Icon: ShoppingBasket },
  { name: 'profile', title: 'Profile', Icon: UserRound },
];

export function TabNavigator() {
  useInterruptedRequestRecovery();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> }}
        />
      ))}
    </Tabs>
  );
}
