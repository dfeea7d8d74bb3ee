import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import { describeImportFailure } from '@/lib/import/messages';
import type { ImportFailure } from '@/lib/import/types';

import type { FilePageProps } from './types';

interface FailurePageProps extends FilePageProps {
  fileName: string;
  failure: ImportFailure;
}

export function FailurePage({ fileName, failure, error, chooseFileProps }: FailurePageProps) {
  const message = describeImportFailure(failure);
  useAnnouncement(message);
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Choose another file" icon="folder" {...chooseFileProps} />
        </>
      }
    >
      <EmptyState illustration="error" title="We can't import this file" message={message} />
      <ListCard>
        <ListRow icon="file" tone="primary" title={fileName} subtitle="Nothing was added" />
      </ListCard>
    </Screen>
  );
}
