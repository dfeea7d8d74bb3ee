import { CLOSABLE_OPTIONS } from '@/navigation/screenOptions';
import { Stack } from '@/navigation/stack';
import { DayLogScreen } from '@/screens/tracking/DayLogScreen';
import { TreatmentFormScreen } from '@/screens/tracking/TreatmentFormScreen';

export const trackingRoutes = (
  <>
    <Stack.Screen
      name="DayLog"
      component={DayLogScreen}
      options={{
        title: 'Day log',
        headerShown: false,
        presentation: 'modal',
        animation: 'slide_from_bottom',
      }}
    />
    <Stack.Screen
      name="TreatmentForm"
      component={TreatmentFormScreen}
      options={({ route }) => ({
        ...CLOSABLE_OPTIONS,
        title: route.params?.treatmentId ? 'Edit treatment' : 'New treatment',
      })}
    />
  </>
);
