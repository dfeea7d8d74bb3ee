import { useState } from 'react';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useDraft, useQuestionnaireQuery } from '@/hooks/useQuestionnaire';
import { findFirstUnansweredIndex } from '@/lib/screening/answers';
import type { ScreenProps } from '@/navigation/types';
import type { QuestionnaireVersion } from '@/services/api/generated';

import { IntroPage } from './IntroPage';
import { QuestionPage } from './QuestionPage';
import { ReviewPage } from './ReviewPage';

export function QuestionnaireScreen({ route }: ScreenProps<'Questionnaire'>) {
  const questionnaireQuery = useQuestionnaireQuery(route.params.kind);
  return (
    <ScreenQueryBoundary query={questionnaireQuery} skeleton={[8, 96, 56, 56, 56, 56]}>
      {(questionnaire) => (
        <QuestionnairePages key={questionnaire.id} questionnaire={questionnaire} />
      )}
    </ScreenQueryBoundary>
  );
}

function QuestionnairePages({ questionnaire }: { questionnaire: QuestionnaireVersion }) {
  const { kind, questions } = questionnaire;
  const draft = useDraft(kind);
  const firstUnansweredIndex = findFirstUnansweredIndex(questions, draft?.answers ?? {});
  // -1 is the intro, and questions.length is the review.
  const [requestedIndex, setRequestedIndex] = useState(draft ? firstUnansweredIndex : -1);
  const [editedIndex, setEditedIndex] = useState<number>();
  const pageIndex = Math.min(requestedIndex, firstUnansweredIndex);
  const question = questions[pageIndex];

  if (question) {
    return (
      <QuestionPage
        questionnaire={questionnaire}
        question={question}
        chosenOptionId={draft?.answers[question.id]}
        onBack={() => setRequestedIndex(pageIndex - 1)}
        onAnswered={() =>
          setRequestedIndex(pageIndex === editedIndex ? questions.length : pageIndex + 1)
        }
      />
    );
  }
  if (pageIndex < 0 || !draft)
    return (
      <IntroPage
        questionnaire={questionnaire}
        hasDraft={draft !== undefined}
        onStart={() => setRequestedIndex(firstUnansweredIndex)}
      />
    );
  return (
    <ReviewPage
      questions={questions}
      draft={draft}
      onEdit={(questionIndex) => {
        setEditedIndex(questionIndex);
        setRequestedIndex(questionIndex);
      }}
    />
  );
}
