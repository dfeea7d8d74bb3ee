import { useMutation } from '@tanstack/react-query';

import { buildSummaryHtml } from '@/lib/pdf/buildSummaryHtml';
import { getPaperSize } from '@/lib/pdf/paperSize';
import type { PdfOptions } from '@/lib/pdf/types';
import type { HealthRecord } from '@/lib/summary/healthSummary';

import { useToday } from './useClock';
import { useServices } from './useServices';
import { useUser } from './useUser';

export function useExportPdfMutation(record: HealthRecord) {
  const { pdf } = useServices();
  const patient = useUser();
  const today = useToday();
  return useMutation({
    mutationFn: (options: PdfOptions) =>
      pdf.sharePdf({
        html: buildSummaryHtml({ ...options, patient, record, today }),
        paperSize: getPaperSize(patient.country),
        fileName: `health-summary-${today}.pdf`,
      }),
  });
}
