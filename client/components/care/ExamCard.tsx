import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import {
  EXAM_STATUS_LABELS,
  EXAM_STATUS_TONES,
  EXAM_TYPE_ICONS,
  EXAM_TYPE_LABELS,
} from '@/constants/care';
import { formatDate } from '@/lib/date/formatDate';
import type { Exam } from '@/services/api/generated';

import { ReferralCard } from './ReferralCard';

const REFERRAL_PREVIEW_LINE_COUNT = 3;

interface ExamCardProps {
  exam: Exam;
  /** Makes the whole card a button, so `children` must then hold no control. */
  onPress?: () => void;
  /** Further detail, such as the result note. */
  children?: ReactNode;
}

export function ExamCard({ exam, onPress, children }: ExamCardProps) {
  const missingDateText = exam.status === 'planned' ? 'No date yet' : 'No date';
  const dateText = exam.date ? formatDate(exam.date, 'short') : missingDateText;
  const card = (
    <Card>
      <ListRow
        isDense
        icon={EXAM_TYPE_ICONS[exam.type]}
        title={EXAM_TYPE_LABELS[exam.type]}
        subtitle={exam.place ? `${dateText} · ${exam.place}` : dateText}
        tag={{ label: EXAM_STATUS_LABELS[exam.status], tone: EXAM_STATUS_TONES[exam.status] }}
      />
      {exam.referral && (
        <ReferralCard
          isNested
          referral={exam.referral}
          maxLineCount={onPress && REFERRAL_PREVIEW_LINE_COUNT}
        />
      )}
      {children}
    </Card>
  );
  return onPress ? (
    <Touchable role="button" onPress={() => onPress()}>
      {card}
    </Touchable>
  ) : (
    card
  );
}
