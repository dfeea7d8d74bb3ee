import { Stack } from '@/navigation/stack';
import { ImportHistoryScreen } from '@/screens/import/ImportHistoryScreen';

export const transferRoutes = (
  <>
    <Stack.Screen
      name="ImportHistory"
      component={ImportHistoryScreen}
      options={{ title: 'Import history' }}
    />
  </>
);
