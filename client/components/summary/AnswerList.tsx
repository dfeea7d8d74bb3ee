import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { groupItems } from '@/lib/collection/groupItems';
import type { AnswerDetail } from '@/services/api/generated';

type Answer = Pick<AnswerDetail, 'questionId' | 'section' | 'question' | 'answer'>;

interface AnswerListProps {
  answers: Answer[];
  /** Makes each answer a button. */
  onEdit?: (questionId: string) => void;
}

export function AnswerList({ answers, onEdit }: AnswerListProps) {
  return [...groupItems(answers, ({ section }) => section)].map(([section, sectionAnswers]) => (
    <ListSection key={section} title={section}>
      {sectionAnswers.map((answer) =>
        onEdit ? (
          <Touchable
            key={answer.questionId}
            role="button"
            accessibilityHint="Change this answer"
            onPress={() => onEdit(answer.questionId)}
          >
            <AnswerRow answer={answer} isEditable />
          </Touchable>
        ) : (
          <AnswerRow key={answer.questionId} answer={answer} />
        ),
      )}
    </ListSection>
  ));
}

function AnswerRow({ answer, isEditable }: { answer: Answer; isEditable?: boolean }) {
  return (
    <Row gap="md" style={{ paddingVertical: SPACING.md }}>
      <Column grow>
        <Text variant="caption" color="textSecondary">
          {answer.question}
        </Text>
        <Text weight="semibold">{answer.answer}</Text>
      </Column>
      {isEditable && <Icon name="edit-2" size={16} color="textSecondary" />}
    </Row>
  );
}
