import { Card } from '@/components/Card';
import { Disc } from '@/components/Disc';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsCompact } from '@/components/useIsCompact';
import type { Tone } from '@/constants/theme';

const BENEFITS: { icon: IconName; tone: Tone; title: string; subtitle: string }[] = [
  {
    icon: 'activity',
    tone: 'primary',
    title: 'Your risk score',
    subtitle: 'What your symptoms suggest',
  },
  {
    icon: 'calendar',
    tone: 'neutral',
    title: 'Cycle and symptom diary',
    subtitle: 'Works without a connection',
  },
  {
    icon: 'bell',
    tone: 'success',
    title: 'Treatment reminders',
    subtitle: 'Discreet on your lock screen',
  },
  {
    icon: 'trending-up',
    tone: 'warning',
    title: 'Trends for your doctor',
    subtitle: 'See how your pain changes',
  },
];

export function BenefitList() {
  const isCompact = useIsCompact();
  return (
    <Card gap={isCompact ? 'sm' : 'lg'}>
      {BENEFITS.map(({ icon, tone, title, subtitle }) => (
        <ListRow
          key={title}
          isDense
          leading={<Disc icon={icon} tone={tone} size={isCompact ? 32 : 44} />}
          title={title}
          subtitle={isCompact ? undefined : subtitle}
        />
      ))}
    </Card>
  );
}
