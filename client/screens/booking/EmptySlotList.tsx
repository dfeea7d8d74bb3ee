import { EmptyState } from '@/components/EmptyState';
import type { ConsultationMode } from '@/services/api/generated';

interface EmptySlotListProps {
  mode: ConsultationMode;
  onChangeMode: (mode: ConsultationMode) => void;
}

export function EmptySlotList({ mode, onChangeMode }: EmptySlotListProps) {
  return (
    <EmptyState
      illustration="appointments"
      title="No free times right now"
      message="New times appear here as soon as a midwife adds them."
      action={
        mode === 'video'
          ? { label: 'See in-centre times', onPress: () => onChangeMode('centre') }
          : { label: 'See video times', onPress: () => onChangeMode('video') }
      }
    />
  );
}
