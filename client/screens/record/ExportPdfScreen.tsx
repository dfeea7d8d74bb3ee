import { useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/Heading';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useExportPdfMutation } from '@/hooks/useExportPdf';
import { useDiscardPrompt } from '@/hooks/useFormExit';
import { useHealthRecordQuery } from '@/hooks/useHealthRecord';
import type { PdfOptions } from '@/lib/pdf/types';
import type { HealthRecord } from '@/lib/summary/healthSummary';

import { PdfIntroCard } from './PdfIntroCard';
import { PdfSectionList } from './PdfSectionList';

const MAX_QUESTIONS_LENGTH = 1000;

const DEFAULT_SECTIONS: PdfOptions['includedSections'] = {
  scores: true,
  symptoms: true,
  cycles: true,
  treatments: true,
  exams: true,
  appointments: true,
  dayNotes: false,
};

export function ExportPdfScreen() {
  return (
    <ScreenQueryBoundary query={useHealthRecordQuery()} skeleton={[140, 150, 320]}>
      {(record) => <ExportPdfForm record={record} />}
    </ScreenQueryBoundary>
  );
}

function ExportPdfForm({ record }: { record: HealthRecord }) {
  const [includedSections, setIncludedSections] = useState(DEFAULT_SECTIONS);
  const [questions, setQuestions] = useState('');
  const exportMutation = useExportPdfMutation(record);
  // Also after an export: the share sheet does not report whether it was cancelled.
  useDiscardPrompt(questions.trim() !== '');

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={exportMutation.error} />
          <Button
            label="Share PDF"
            icon="share"
            isBusy={exportMutation.isPending}
            onPress={() => exportMutation.mutate({ includedSections, questions })}
          />
        </>
      }
    >
      <PdfIntroCard />
      <TextField
        label="Questions for your doctor"
        placeholder="Anything you want to ask"
        multiline
        maxLength={MAX_QUESTIONS_LENGTH}
        value={questions}
        onChangeText={setQuestions}
      />
      <SectionTitle title="What to include" />
      <PdfSectionList includedSections={includedSections} onChange={setIncludedSections} />
    </Screen>
  );
}
