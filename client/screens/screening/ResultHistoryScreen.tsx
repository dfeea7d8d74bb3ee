import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { ListScreen } from '@/components/Screen';
import { ResultRow } from '@/components/summary/ResultRow';
import { useOpenQuestionnaire } from '@/hooks/useQuestionnaire';
import { useResultsQuery } from '@/hooks/useResults';
import type { ScreenProps } from '@/navigation/types';

export function ResultHistoryScreen({ navigation }: ScreenProps<'ResultHistory'>) {
  const resultsQuery = useResultsQuery();
  const openQuestionnaire = useOpenQuestionnaire();
  return (
    <ScreenQueryBoundary query={resultsQuery} skeleton={[76, 76, 76]}>
      {(results) => (
        <ListScreen
          onRefresh={resultsQuery.refetch}
          data={results}
          renderItem={({ item }) => (
            <ListCard>
              <ResultRow
                result={item}
                onPress={() => navigation.navigate('Result', { submissionId: item.id })}
              />
            </ListCard>
          )}
          ListFooterComponent={results.length > 0 ? <Disclaimer /> : null}
          ListEmptyComponent={
            <EmptyState
              illustration="score"
              title="No scores yet"
              message="The free wellness test takes about a minute."
              action={{
                label: 'Take the wellness test',
                onPress: () => openQuestionnaire('wellness'),
              }}
            />
          }
        />
      )}
    </ScreenQueryBoundary>
  );
}
