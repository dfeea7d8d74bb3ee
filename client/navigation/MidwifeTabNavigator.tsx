import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useSummaryEviction } from '@/hooks/usePatients';
import { useWaitingPatientEvents } from '@/hooks/useWaitingPatients';
import { PatientsScreen } from '@/screens/midwife/PatientsScreen';
import { ScheduleScreen } from '@/screens/midwife/ScheduleScreen';
import { TodayScreen } from '@/screens/midwife/TodayScreen';
import { AccountScreen } from '@/screens/settings/AccountScreen';

import { TabBar } from './TabBar';
import type { MidwifeTabParamList } from './types';

const Tab = createBottomTabNavigator<MidwifeTabParamList>();

export function MidwifeTabNavigator() {
  useWaitingPatientEvents();
  useLiveUpdates();
  useSummaryEviction();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
