import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useReceiptCheck } from '@/hooks/useBilling';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useReminderSchedule, useReminderTaps } from '@/hooks/useReminders';
import { useAutomaticSync } from '@/hooks/useSync';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { RecordScreen } from '@/screens/record/RecordScreen';
import { CalendarScreen } from '@/screens/tracking/CalendarScreen';

import { CareTab } from './CareTab';
import { LearnTab } from './LearnTab';
import { TabBar } from './TabBar';
import type { PatientTabParamList } from './types';

const Tab = createBottomTabNavigator<PatientTabParamList>();

export function PatientTabNavigator() {
  useAutomaticSync();
  useLiveUpdates();
  useReceiptCheck();
  useReminderSchedule();
  useReminderTaps();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Care" component={CareTab} />
      <Tab.Screen name="Learn" component={LearnTab} />
      <Tab.Screen name="Record" component={RecordScreen} />
    </Tab.Navigator>
  );
}
