import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { hasDiaryEntries } from '@/lib/cycle/diary';
import { buildHealthSummary } from '@/lib/summary/healthSummary';
import type { CalendarDate } from '@/services/api/generated';

import { ExamSummary, type ExamSummaryProps } from './ExamSummary';
import { SummaryOverview } from './SummaryOverview';
import { TrendsReport } from './TrendsReport';

const SECTION_LABELS = { overview: 'Overview', diary: 'Diary', exams: 'Exams' };

/** The read-only record, the same for a patient and her midwife. Place it directly in a Screen. */
export function HealthSummary({
  record,
  today,
  onOpenAttachment,
}: ExamSummaryProps & { today: CalendarDate }) {
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('overview');
  const summary = buildHealthSummary(record, today);
  const hasDiary = hasDiaryEntries(record);
  return (
    <>
      <SegmentedControl labels={SECTION_LABELS} value={section} onChange={setSection} />
      {section === 'overview' && <SummaryOverview summary={summary} results={record.results} />}
      {section === 'diary' && hasDiary && <TrendsReport summary={summary} />}
      {section === 'diary' && !hasDiary && (
        <EmptyState
          illustration="trends"
          title="No diary entries yet"
          message="Pain, symptoms and periods are charted here once they are logged."
        />
      )}
      {section === 'exams' && <ExamSummary record={record} onOpenAttachment={onOpenAttachment} />}
    </>
  );
}
