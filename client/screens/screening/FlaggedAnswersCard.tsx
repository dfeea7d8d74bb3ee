import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { AnswerDetail } from '@/services/api/generated';

export function FlaggedAnswersCard({ answers }: { answers: AnswerDetail[] }) {
  return (
    <Card>
      <ListRow
        isDense
        icon="message-circle"
        tone="primary"
        title="Worth seeing a professional"
        subtitle="Whatever the number, tell a midwife or doctor about:"
      />
      <Row wrap gap="sm">
        {answers
          .filter(({ flag }) => flag)
          .map(({ questionId, topic }) => (
            <Tag key={questionId} label={topic} />
          ))}
      </Row>
    </Card>
  );
}
