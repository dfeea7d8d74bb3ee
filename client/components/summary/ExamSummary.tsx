import { ExamCard } from '@/components/care/ExamCard';
import { ReferralCard } from '@/components/care/ReferralCard';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { HealthRecord } from '@/lib/summary/healthSummary';
import type { Attachment } from '@/services/api/generated';

export interface ExamSummaryProps {
  record: HealthRecord;
  /** Makes each attached report a button. */
  onOpenAttachment?: (report: { examId: string; attachment: Attachment }) => void;
}

export function ExamSummary({
  record: { exams, appointments },
  onOpenAttachment,
}: ExamSummaryProps) {
  // A referral often plans several exams; it is listed once, after them.
  const referralsById = new Map(
    [...exams, ...appointments].flatMap(({ referral }) =>
      referral ? [[referral.id, referral] as const] : [],
    ),
  );
  if (exams.length + referralsById.size === 0) {
    return (
      <EmptyState
        illustration="exams"
        title="No exams yet"
        message="Scans, their results and referrals are listed here."
      />
    );
  }
  return (
    <>
      {exams.map((exam) => {
        const { id, resultNote, attachment } = exam;
        return (
          <ExamCard key={id} exam={{ ...exam, referral: undefined }}>
            {resultNote ? (
              <Column>
                <Text variant="overline" color="textSecondary">
                  Result
                </Text>
                <Text>{resultNote}</Text>
              </Column>
            ) : null}
            {attachment && (
              <ListRow
                isDense
                icon="paperclip"
                title="Attached report"
                subtitle={attachment.fileName}
                onPress={onOpenAttachment && (() => onOpenAttachment({ examId: id, attachment }))}
              />
            )}
          </ExamCard>
        );
      })}
      {[...referralsById.values()].map((referral) => (
        <ReferralCard key={referral.id} referral={referral} />
      ))}
    </>
  );
}
