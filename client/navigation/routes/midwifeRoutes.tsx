import { MidwifeTabNavigator } from '@/navigation/MidwifeTabNavigator';
import { CLOSABLE_OPTIONS } from '@/navigation/screenOptions';
import { Stack } from '@/navigation/stack';
import { ConsultationNoteScreen } from '@/screens/midwife/ConsultationNoteScreen';
import { ConsultationScreen } from '@/screens/midwife/ConsultationScreen';
import { PatientSummaryScreen } from '@/screens/midwife/PatientSummaryScreen';
import { PublishSlotsScreen } from '@/screens/midwife/PublishSlotsScreen';

export const midwifeRoutes = (
  <>
    <Stack.Screen
      name="MidwifeTabs"
      component={MidwifeTabNavigator}
      options={{ headerShown: false, title: 'Avens' }}
    />
    <Stack.Screen
      name="PublishSlots"
      component={PublishSlotsScreen}
      options={{ ...CLOSABLE_OPTIONS, title: 'Publish slots' }}
    />
    <Stack.Screen name="Consultation" component={ConsultationScreen} />
    <Stack.Screen
      name="ConsultationNote"
      component={ConsultationNoteScreen}
      options={{ ...CLOSABLE_OPTIONS, title: 'Consultation note' }}
    />
    <Stack.Screen
      name="PatientSummary"
      component={PatientSummaryScreen}
      options={{ title: 'Patient summary' }}
    />
  </>
);
