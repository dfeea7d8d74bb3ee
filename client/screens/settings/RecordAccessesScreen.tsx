import { Avatar } from '@/components/Avatar';
import { ErrorBanner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { ListScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRecordAccessesQuery } from '@/hooks/useAccountData';
import { formatDate } from '@/lib/date/formatDate';
import type { RecordAccess } from '@/services/api/generated';

const ACCESS_RULE =
  'A midwife can read your summary while you are booked with her, and for 12 months after a consultation. Each time is listed here.';

const RESOURCE_LABELS: Record<RecordAccess['resource'], string> = {
  summary: 'Read your health summary',
  attachment: 'Opened an exam report',
};

export function RecordAccessesScreen() {
  const accessesQuery = useRecordAccessesQuery();
  return (
    <ScreenQueryBoundary query={accessesQuery} skeleton={[66, 90, 90, 90]}>
      {(accesses) => (
        <ListScreen
          data={accesses}
          onRefresh={accessesQuery.refetch}
          renderItem={({ item }) => <AccessCard access={item} />}
          ListHeaderComponent={
            <Column gap="md">
              <ErrorBanner error={accessesQuery.error} />
              {accesses.length > 0 && <Text color="textSecondary">{ACCESS_RULE}</Text>}
            </Column>
          }
          ListEmptyComponent={
            <EmptyState
              illustration="privacy"
              title="No midwife has read it"
              message={ACCESS_RULE}
            />
          }
        />
      )}
    </ScreenQueryBoundary>
  );
}

function AccessCard({ access: { midwifeName, resource, accessedAt } }: { access: RecordAccess }) {
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={midwifeName} tone="success" />}
        title={midwifeName}
        subtitle={`${RESOURCE_LABELS[resource]}\n${formatDate(accessedAt, 'short')} at ${formatDate(accessedAt, 'time')}`}
      />
    </ListCard>
  );
}
