import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useImportPlan } from '@/hooks/useImportHistory';
import { formatDate } from '@/lib/date/formatDate';
import { ASSUMED_FLOW_MESSAGE, HISTORY_FORMAT_LABELS } from '@/lib/import/messages';
import type { ImportPlan } from '@/lib/import/planImport';
import type { ParsedHistory } from '@/lib/import/types';

import { PlanTiles } from './PlanTiles';
import { SkippedList } from './SkippedList';
import type { FilePageProps } from './types';

interface PreviewPageProps extends FilePageProps {
  fileName: string;
  history: ParsedHistory;
  onImport: (plan: ImportPlan) => void;
}

export function PreviewPage({
  fileName,
  history,
  error,
  chooseFileProps,
  onImport,
}: PreviewPageProps) {
  const plan = useImportPlan(history);
  const { dateRange } = plan;
  return (
    <Screen
      contentKey={fileName}
      footer={
        <>
          <ErrorBanner error={error} />
          {dateRange ? (
            <Button label="Add to my diary" onPress={() => onImport(plan)} />
          ) : (
            <Button label="Choose another file" icon="folder" {...chooseFileProps} />
          )}
        </>
      }
    >
      {dateRange ? (
        <>
          <Column gap="xs">
            <Text role="heading" variant="heading">
              Ready to add
            </Text>
            <Text color="textSecondary">Your own entries stay as they are.</Text>
          </Column>
          <PlanTiles plan={plan} />
        </>
      ) : (
        <EmptyState
          illustration="search"
          title="Nothing new to add"
          message={
            plan.skipped.some(({ reason }) => reason === 'already_logged')
              ? 'Everything Avens can use from this file is already in your diary.'
              : 'This file has no days that Avens can use.'
          }
        />
      )}
      <ListCard>
        {dateRange && (
          <ListRow
            icon="calendar"
            tone="primary"
            title={`From ${formatDate(dateRange.startDate, 'full')}`}
            subtitle={`to ${formatDate(dateRange.endDate, 'full')}`}
          />
        )}
        <ListRow
          icon="file-text"
          title={`${HISTORY_FORMAT_LABELS[history.format]} file`}
          subtitle={fileName}
        />
      </ListCard>
      {dateRange && history.hasAssumedFlow && <Banner message={ASSUMED_FLOW_MESSAGE} />}
      <SkippedList groups={plan.skipped} />
      {dateRange && <Button label="Choose another file" variant="plain" {...chooseFileProps} />}
    </Screen>
  );
}
