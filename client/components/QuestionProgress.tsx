import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface QuestionProgressProps {
  label: string;
  questionNumber: number;
  questionCount: number;
}

/** The Screen header of a questionnaire or quiz question. */
export function QuestionProgress({ label, questionNumber, questionCount }: QuestionProgressProps) {
  return (
    <>
      <ProgressBar value={questionNumber} maxValue={questionCount} />
      <Row accessible gap="md">
        <Text grow variant="overline" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {questionNumber} of {questionCount}
        </Text>
      </Row>
    </>
  );
}
