import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Meter } from '@/components/Meter';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useUploadedDayCount } from '@/hooks/useImportHistory';
import { useSyncBannerProps } from '@/hooks/useSync';
import type { ImportPlan } from '@/lib/import/planImport';
import { formatCount } from '@/lib/text/formatCount';

export function SavingPage() {
  return (
    <Screen>
      <EmptyState
        illustration="waiting"
        title="Adding your history"
        message="Keep Avens open for a moment."
      />
    </Screen>
  );
}

export function DonePage({
  plan,
  onOpenCalendar,
}: {
  plan: ImportPlan;
  onOpenCalendar: () => void;
}) {
  const dayCount = plan.changes.length;
  const uploadedDayCount = useUploadedDayCount(plan);
  const syncBannerProps = useSyncBannerProps();
  const message = `${formatCount(dayCount, 'day is', 'days are')} now in your calendar, your trends and your record.`;
  useAnnouncement(message);
  return (
    <Screen footer={<Button label="See my calendar" onPress={onOpenCalendar} />}>
      <EmptyState illustration="calendar" title="Your history is in" message={message} />
      <SyncBanner {...syncBannerProps} />
      {uploadedDayCount === dayCount ? (
        <Banner tone="success" icon="check" message="Everything is synced to your account." />
      ) : (
        <Card>
          <Meter
            label="Days synced"
            valueText={`${uploadedDayCount} of ${dayCount}`}
            value={uploadedDayCount}
            maxValue={dayCount}
          />
          <Text variant="caption" color="textSecondary">
            You can leave this screen. Syncing carries on while Avens is open and online.
          </Text>
        </Card>
      )}
    </Screen>
  );
}
