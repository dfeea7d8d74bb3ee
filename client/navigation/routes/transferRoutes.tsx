import { Stack } from '@/navigation/stack';
import { ImportHistoryScreen } from '@/screens/import/ImportHistoryScreen';
import { ExportPdfScreen } from '@/screens/record/ExportPdfScreen';

export const transferRoutes = (
  <>
    <Stack.Screen
      name="ImportHistory"
      component={ImportHistoryScreen}
      options={{ title: 'Import history' }}
    />
    <Stack.Screen name="ExportPdf" component={ExportPdfScreen} options={{ title: 'Export PDF' }} />
  </>
);
