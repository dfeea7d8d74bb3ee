import { Stack } from '@/navigation/stack';
import { HealthSummaryScreen } from '@/screens/record/HealthSummaryScreen';

export const recordRoutes = (
  <Stack.Screen
    name="HealthSummary"
    component={HealthSummaryScreen}
    options={{ title: 'Health summary' }}
  />
);
