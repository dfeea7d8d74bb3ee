import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuizzesQuery } from '@/hooks/useQuizzes';
import { selectById } from '@/lib/query/selectById';
import type { ScreenProps } from '@/navigation/types';

import { AttemptPages } from './AttemptPages';
import { TOPICS } from './topics';

export function QuizScreen({ navigation, route }: ScreenProps<'Quiz'>) {
  const { data, error, isFetching, refetch } = useQuizzesQuery();
  const quizQuery = selectById(
    { data: data?.quizzes, error, isFetching, refetch },
    route.params.quizId,
  );
  const [attemptId, setAttemptId] = useState(randomUUID);
  const topic = quizQuery.data?.topic;
  useLayoutEffect(() => {
    if (topic) navigation.setOptions({ title: TOPICS[topic].name });
  }, [navigation, topic]);

  return (
    <ScreenQueryBoundary query={quizQuery} skeleton={[8, 96, 56, 56, 56, 56]}>
      {(quiz) => (
        <AttemptPages
          key={attemptId}
          attemptId={attemptId}
          initialQuiz={quiz}
          onRestart={() => setAttemptId(randomUUID())}
        />
      )}
    </ScreenQueryBoundary>
  );
}
