import { useState } from 'react';

import { playSuccessHaptic } from '@/components/haptics';
import {
  type ReadHistory,
  useImportMutation,
  useReadHistoryMutation,
} from '@/hooks/useImportHistory';
import { usePremiumGate } from '@/hooks/useSubscription';
import type { ScreenProps } from '@/navigation/types';

import { DateOrderPage } from './DateOrderPage';
import { DonePage, SavingPage } from './DonePage';
import { FailurePage } from './FailurePage';
import { PreviewPage } from './PreviewPage';
import { SourcesPage } from './SourcesPage';
import type { FilePageProps } from './types';

export function ImportHistoryScreen({ navigation }: ScreenProps<'ImportHistory'>) {
  const runIfEntitled = usePremiumGate();
  const [history, setHistory] = useState<ReadHistory>();
  const readMutation = useReadHistoryMutation(setHistory);
  const importMutation = useImportMutation();

  function chooseFile() {
    importMutation.reset();
    readMutation.mutate({});
  }
  const pageProps: FilePageProps = {
    error: importMutation.error ?? readMutation.error,
    chooseFileProps: { isBusy: readMutation.isPending, onPress: () => runIfEntitled(chooseFile) },
  };

  if (importMutation.isPending) return <SavingPage />;
  if (importMutation.isSuccess) {
    return (
      <DonePage
        plan={importMutation.variables}
        onOpenCalendar={() =>
          navigation.popTo('PatientTabs', { screen: 'Calendar', params: { section: 'month' } })
        }
      />
    );
  }
  if (!history) return <SourcesPage {...pageProps} />;

  const { file, result } = history;
  if (result.success) {
    return (
      <PreviewPage
        fileName={file.name}
        history={result}
        {...pageProps}
        onImport={(plan) =>
          runIfEntitled(() => importMutation.mutate(plan, { onSuccess: playSuccessHaptic }))
        }
      />
    );
  }
  if (result.cause === 'ambiguous_date_order') {
    return (
      <DateOrderPage
        failure={result}
        error={readMutation.error}
        isBusy={readMutation.isPending}
        onContinue={(dateOrder) => readMutation.mutate({ file, dateOrder })}
      />
    );
  }
  return <FailurePage fileName={file.name} failure={result} {...pageProps} />;
}
