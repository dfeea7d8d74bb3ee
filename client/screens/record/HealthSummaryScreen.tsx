import { Banner } from '@/components/Banner';
import { ReportStatusBanner } from '@/components/care/ReportStatusBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { HealthSummary } from '@/components/summary/HealthSummary';
import { SyncBanner } from '@/components/SyncBanner';
import { useToday } from '@/hooks/useClock';
import { useOpenAttachmentMutation } from '@/hooks/useExams';
import { useHealthRecordQuery } from '@/hooks/useHealthRecord';
import { useRefreshAll, useSyncBannerProps } from '@/hooks/useSync';
import type { ScreenProps } from '@/navigation/types';

export function HealthSummaryScreen({ navigation }: ScreenProps<'HealthSummary'>) {
  const today = useToday();
  const recordQuery = useHealthRecordQuery();
  const { mutate: openAttachment, isPending: isOpening, error } = useOpenAttachmentMutation();
  const syncBannerProps = useSyncBannerProps();
  const refreshAll = useRefreshAll();
  // In the footer, the download's state is visible wherever the report is in the list.
  const attachmentBanner = (isOpening || error) && <ReportStatusBanner error={error} />;

  return (
    <Screen onRefresh={refreshAll} footer={attachmentBanner}>
      <SyncBanner {...syncBannerProps} />
      <Banner
        tone="success"
        icon="eye"
        title="Shared only with a midwife you book."
        message="Your day notes stay private."
        action={{
          label: 'Who has read my record',
          onPress: () => navigation.navigate('RecordAccesses'),
        }}
      />
      <QueryBoundary query={recordQuery} skeleton={[44, 84, 220, 112]}>
        {(record) => (
          <HealthSummary
            record={record}
            today={today}
            onOpenAttachment={isOpening ? undefined : openAttachment}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
