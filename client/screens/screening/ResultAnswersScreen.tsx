import { Disclaimer } from '@/components/Disclaimer';
import { ListCard } from '@/components/ListCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { AnswerList } from '@/components/summary/AnswerList';
import { ResultRow } from '@/components/summary/ResultRow';
import { useResultQuery } from '@/hooks/useResults';
import type { ScreenProps } from '@/navigation/types';

export function ResultAnswersScreen({ route }: ScreenProps<'ResultAnswers'>) {
  const resultQuery = useResultQuery(route.params.submissionId);
  return (
    <Screen>
      <QueryBoundary query={resultQuery} skeleton={[76, 300, 200]}>
        {(result) => (
          <>
            <ListCard>
              <ResultRow result={result} />
            </ListCard>
            <Disclaimer />
            <AnswerList answers={result.answerDetails} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
