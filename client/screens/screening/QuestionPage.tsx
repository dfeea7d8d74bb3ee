import { useEffect, useRef } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { QuestionProgress } from '@/components/QuestionProgress';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { SPACING } from '@/constants/theme';
import { useSaveAnswersMutation } from '@/hooks/useQuestionnaire';
import { useIsOnline } from '@/hooks/useSync';
import type { Question, QuestionnaireVersion } from '@/services/api/generated';

/** Long enough to see the selection, and for a double tap to land on the same question. */
const ADVANCE_DELAY_MS = 220;

interface QuestionPageProps {
  questionnaire: QuestionnaireVersion;
  question: Question;
  chosenOptionId: string | undefined;
  onBack: () => void;
  onAnswered: () => void;
}

export function QuestionPage({
  questionnaire,
  question,
  chosenOptionId,
  onBack,
  onAnswered,
}: QuestionPageProps) {
  const isOnline = useIsOnline();
  const saveAnswers = useSaveAnswersMutation(questionnaire);
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(advanceTimer.current), [question.id]);
  useAnnouncement(question.text);

  function chooseOption(optionId: string) {
    clearTimeout(advanceTimer.current);
    saveAnswers.mutate(
      { [question.id]: optionId },
      {
        onSuccess() {
          advanceTimer.current = setTimeout(onAnswered, ADVANCE_DELAY_MS);
        },
      },
    );
  }

  return (
    <Screen
      contentKey={question.id}
      header={
        <QuestionProgress
          label={question.section}
          questionNumber={questionnaire.questions.indexOf(question) + 1}
          questionCount={questionnaire.questions.length}
        />
      }
      footer={
        <>
          <ErrorBanner error={saveAnswers.error} />
          <Row wrap gap="sm" justify="space-between">
            <Button variant="secondary" icon="arrow-left" label="Back" onPress={onBack} />
            <Row gap="sm">
              <Icon
                name={isOnline ? 'check-circle' : 'cloud-off'}
                size={15}
                color="textSecondary"
              />
              <Text variant="caption" color="textSecondary">
                {isOnline ? 'Saved as you go' : 'Saved on this phone'}
              </Text>
            </Row>
          </Row>
        </>
      }
    >
      <Column gap="sm" style={{ paddingVertical: SPACING.sm }}>
        <Text role="heading" variant="heading">
          {question.text}
        </Text>
        {question.hint ? <Text color="textSecondary">{question.hint}</Text> : null}
      </Column>
      <Column role="radiogroup" aria-label={question.text} gap="md">
        {question.options.map(({ id, label }) => (
          <OptionCard
            key={id}
            label={label}
            isSelected={id === chosenOptionId}
            onPress={() => chooseOption(id)}
          />
        ))}
      </Column>
    </Screen>
  );
}
