import { Disc } from '@/components/Disc';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';

import { ChartCard } from './ChartCard';

interface EmptyChartCardProps {
  title: string;
  icon: IconName;
  message: string;
  progress?: { label: string; loggedDayCount: number; requiredDayCount: number };
}

/** Replaces a chart that has too little data, and says what it needs. */
export function EmptyChartCard({ title, icon, message, progress }: EmptyChartCardProps) {
  return (
    <ChartCard title={title}>
      <ChartNotice icon={icon} message={message} />
      {progress && (
        <Meter
          label={progress.label}
          valueText={`${progress.loggedDayCount} of ${progress.requiredDayCount}`}
          value={progress.loggedDayCount}
          maxValue={progress.requiredDayCount}
          color="success"
        />
      )}
    </ChartCard>
  );
}

export function ChartNotice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Row gap="md">
      <Disc icon={icon} />
      <Text grow variant="caption" color="textSecondary">
        {message}
      </Text>
    </Row>
  );
}
