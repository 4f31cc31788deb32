import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { GuideScreen } from '../features/guide/GuideScreen';
import { JourneyScreen } from '../features/journey/JourneyScreen';
import { MeScreen } from '../features/me/MeScreen';
import { useReminderTaps } from '../features/reminders/useReminderTaps';
import { TodayScreen } from '../features/today/TodayScreen';
import { VaultScreen } from '../features/vault/VaultScreen';
import { IsHiddenContext } from '../ui/useInViewCheck';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  useReminderTaps(!use(IsHiddenContext));
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Journey" component={JourneyScreen} />
      <Tab.Screen name="Vault" component={VaultScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
