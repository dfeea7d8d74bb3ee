import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { QuestionProgress } from '@/components/QuestionProgress';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/date/formatDate';
import type { Quiz, QuizQuestion } from '@/services/api/generated';

const VERDICTS = {
  correct: { title: 'Correct', tone: 'success', icon: 'check' },
  incorrect: { title: 'Not quite', tone: 'primary', icon: 'x' },
} as const;

interface QuizQuestionPageProps {
  quiz: Quiz;
  question: QuizQuestion;
  answerIndex: number | undefined;
  onAnswer: (answerIndex: number) => void;
  onNext: () => void;
}

export function QuizQuestionPage({
  quiz,
  question,
  answerIndex,
  onAnswer,
  onNext,
}: QuizQuestionPageProps) {
  const questionNumber = quiz.questions.indexOf(question) + 1;
  const questionCount = quiz.questions.length;
  const isAnswered = answerIndex !== undefined;
  useAnnouncement(question.text);
  return (
    <Screen
      contentKey={String(questionNumber)}
      header={
        <QuestionProgress
          label="Quiz"
          questionNumber={questionNumber}
          questionCount={questionCount}
        />
      }
      footer={
        isAnswered && (
          <Button
            label={questionNumber < questionCount ? 'Next question' : 'See my result'}
            onPress={onNext}
          />
        )
      }
    >
      <Text role="heading" variant="heading" style={{ paddingVertical: SPACING.sm }}>
        {question.text}
      </Text>
      {isAnswered ? (
        <AnswerFeedback
          question={question}
          answerIndex={answerIndex}
          reviewedAt={quiz.reviewedAt}
        />
      ) : (
        <Column role="radiogroup" aria-label={question.text} gap="md">
          {question.options.map((label, optionIndex) => (
            <OptionCard
              key={optionIndex}
              label={label}
              isSelected={false}
              onPress={() => onAnswer(optionIndex)}
            />
          ))}
        </Column>
      )}
    </Screen>
  );
}

interface AnswerFeedbackProps {
  question: QuizQuestion;
  answerIndex: number;
  reviewedAt: Quiz['reviewedAt'];
}

/** Replaces the options, so that a small phone shows the verdict without scrolling. */
function AnswerFeedback({
  question: { options, correctIndex, explanation },
  answerIndex,
  reviewedAt,
}: AnswerFeedbackProps) {
  const isCorrect = answerIndex === correctIndex;
  const verdict = isCorrect ? VERDICTS.correct : VERDICTS.incorrect;
  useAnnouncement(`${verdict.title}. The answer is: ${options[correctIndex]}. ${explanation}`);
  return (
    <>
      <AnswerCard {...verdict} answer={options[answerIndex]} />
      {!isCorrect && (
        <AnswerCard {...VERDICTS.correct} title="The right answer" answer={options[correctIndex]} />
      )}
      <Card gap="sm" style={{ padding: SPACING.xl }}>
        <Text variant="overline" color="textSecondary">
          Good to know
        </Text>
        <Text>{explanation}</Text>
        <Row style={{ marginTop: SPACING.xs }}>
          <Tag icon="shield" label={`Reviewed ${formatDate(reviewedAt, 'monthYear')}`} />
        </Row>
      </Card>
    </>
  );
}

interface AnswerCardProps {
  title: string;
  tone: 'success' | 'primary';
  icon: 'check' | 'x';
  answer: string | undefined;
}

function AnswerCard({ title, tone, icon, answer }: AnswerCardProps) {
  return (
    <Card accessible background={`${tone}Soft`}>
      <Row gap="md">
        <Icon name={`${icon}-circle`} size={28} color={tone} />
        <Column grow>
          <Text variant="subheading" color={tone}>
            {title}
          </Text>
          <Text weight="medium">{answer}</Text>
        </Column>
      </Row>
    </Card>
  );
}
