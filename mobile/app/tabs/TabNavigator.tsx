import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSetbackToasts } from '@/components/photos/useSetbackToasts';
import { TabBar } from '@/components/shell/TabBar';
import { useScreenChangeShield } from '@/components/shell/useScreenChangeShield';
import type { TabRoutes } from '@/hooks/routes';
import { useCloseWarning } from '@/hooks/useCloseWarning';
import { useInterruptedPick } from '@/hooks/useInterruptedPick';

import { AuditsScreen } from './AuditsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncScreen } from './SyncScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  // The tabs stay mounted under every other screen, so these last as long as the session.
  useInterruptedPick();
  useSetbackToasts();
  useCloseWarning();
  useScreenChangeShield();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Audits" component={AuditsScreen} />
      <Tabs.Screen name="Sync" component={SyncScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
