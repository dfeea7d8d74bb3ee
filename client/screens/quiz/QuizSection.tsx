import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useQuizzesQuery } from '@/hooks/useQuizzes';

import { BadgeList } from './BadgeList';
import { PointsCard } from './PointsCard';
import { TopicTile } from './TopicTile';

export function QuizSection() {
  const quizzesQuery = useQuizzesQuery();
  return (
    <QueryBoundary query={quizzesQuery} skeleton={[102, 184, 184]}>
      {({ quizzes, badges, quizPoints }) =>
        quizzes.length === 0 ? (
          <EmptyState
            illustration="waiting"
            title="Quizzes are on their way"
            message="They will appear here once our clinical team has checked them."
          />
        ) : (
          <>
            <PointsCard points={quizPoints} badges={badges} />
            <Row wrap gap="md" align="stretch">
              {quizzes.map((quiz) => (
                <TopicTile key={quiz.id} quiz={quiz} />
              ))}
            </Row>
            <BadgeList title="Badges" badges={badges} />
          </>
        )
      }
    </QueryBoundary>
  );
}
