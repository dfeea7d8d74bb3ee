import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { playSuccessHaptic } from '@/components/haptics';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useDiscardPrompt } from '@/hooks/useFormExit';
import { useSubmitAttemptMutation } from '@/hooks/useQuizzes';
import { getErrorCode } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { Quiz } from '@/services/api/generated';

import { QuizQuestionPage } from './QuizQuestionPage';
import { QuizResultPage } from './QuizResultPage';

interface AttemptPagesProps {
  /** Sent with every retry, so that the server grades the attempt once. */
  attemptId: string;
  /** Read once: a refetch must not change the questions during an attempt. */
  initialQuiz: Quiz;
  onRestart: () => void;
}

export function AttemptPages({ attemptId, initialQuiz, onRestart }: AttemptPagesProps) {
  const [quiz] = useState(initialQuiz);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answerIndexes, setAnswerIndexes] = useState<number[]>([]);
  const submission = useSubmitAttemptMutation(quiz.id);
  const question = quiz.questions[questionIndex];
  useDiscardPrompt(answerIndexes.length > 0 && !submission.isSuccess, {
    title: 'Leave this quiz?',
    message: 'Your answers so far will not count.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });

  function submitAttempt() {
    submission.mutate({ id: attemptId, answerIndexes }, { onSuccess: playSuccessHaptic });
  }

  function showNextPage() {
    setQuestionIndex(questionIndex + 1);
    if (answerIndexes.length === quiz.questions.length) submitAttempt();
  }

  if (question) {
    return (
      <QuizQuestionPage
        quiz={quiz}
        question={question}
        answerIndex={answerIndexes[questionIndex]}
        onAnswer={(answerIndex) => setAnswerIndexes([...answerIndexes, answerIndex])}
        onNext={showNextPage}
      />
    );
  }
  if (submission.data) return <QuizResultPage attempt={submission.data} onRestart={onRestart} />;
  if (submission.error)
    return <SubmissionErrorPage error={submission.error} onRetry={submitAttempt} />;
  return (
    <Screen>
      <Skeleton heights={[250, 76]} />
    </Screen>
  );
}

function SubmissionErrorPage({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <Screen footer={<Button label="Send my answers again" onPress={onRetry} />}>
      <EmptyState
        illustration={getErrorCode(error) === 'offline' ? 'offline' : 'error'}
        title="Your answers are still here"
        message={message}
      />
    </Screen>
  );
}
