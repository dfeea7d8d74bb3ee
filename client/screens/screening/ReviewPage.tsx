import { StackActions, useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { AnswerList } from '@/components/summary/AnswerList';
import { Text } from '@/components/Text';
import { useSubmitDraftMutation } from '@/hooks/useResults';
import { getErrorCode } from '@/lib/errors/AppError';
import { findChosenOption, selectValidAnswers } from '@/lib/screening/answers';
import type { Question } from '@/services/api/generated';
import type { Draft } from '@/services/sync/resources';

interface ReviewPageProps {
  questions: Question[];
  draft: Draft;
  onEdit: (questionIndex: number) => void;
}

export function ReviewPage({ questions, draft, onEdit }: ReviewPageProps) {
  const navigation = useNavigation();
  const submitDraft = useSubmitDraftMutation((result) => {
    playSuccessHaptic();
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('Result', { submissionId: result.id }));
  });

  function submitAnswers() {
    submitDraft.mutate(
      { ...draft, answers: selectValidAnswers(questions, draft.answers) },
      {
        onError(error) {
          if (getErrorCode(error) !== 'subscription_required') return;
          submitDraft.reset();
          navigation.navigate('Paywall');
        },
      },
    );
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={submitDraft.error} />
          <Button label="See my result" isBusy={submitDraft.isPending} onPress={submitAnswers} />
        </>
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Check your answers
        </Text>
        <Text color="textSecondary">Tap any answer to change it.</Text>
      </Column>
      <AnswerList
        answers={questions.map((question) => ({
          questionId: question.id,
          section: question.section,
          question: question.text,
          answer: findChosenOption(question, draft.answers)?.label ?? '',
        }))}
        onEdit={(questionId) => onEdit(questions.findIndex(({ id }) => id === questionId))}
      />
    </Screen>
  );
}
