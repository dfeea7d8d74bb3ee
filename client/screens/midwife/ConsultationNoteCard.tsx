import { Card } from '@/components/Card';
import { ReferralCard } from '@/components/care/ReferralCard';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { EXAM_TYPE_ICONS, EXAM_TYPE_LABELS } from '@/constants/care';
import type { Appointment } from '@/services/api/generated';

/** The saved note, referral and follow-up plan. */
export function ConsultationNoteCard({ appointment }: { appointment: Appointment }) {
  const { note, referral, plannedExamTypes, needsNoImaging } = appointment;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="overline" color="textSecondary">
          Your note
        </Text>
        <Text>{note}</Text>
      </Column>
      {referral && <ReferralCard isNested referral={referral} />}
      {(plannedExamTypes.length > 0 || needsNoImaging) && (
        <Column gap="sm">
          <Text role="heading" variant="overline" color="textSecondary">
            Follow-up plan
          </Text>
          <Row wrap gap="sm">
            {plannedExamTypes.map((type) => (
              <Tag key={type} icon={EXAM_TYPE_ICONS[type]} label={EXAM_TYPE_LABELS[type]} />
            ))}
            {needsNoImaging && <Tag tone="success" icon="check" label="No imaging is needed" />}
          </Row>
        </Column>
      )}
    </Card>
  );
}
