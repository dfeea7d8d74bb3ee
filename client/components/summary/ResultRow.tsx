import { Disc } from '@/components/Disc';
import { ListRow } from '@/components/ListRow';
import { BAND_LABELS, BAND_TONES, RESULT_NAMES } from '@/constants/screening';
import { formatDate } from '@/lib/date/formatDate';
import type { ResultSummary } from '@/services/api/generated';

export function ResultRow({ result, onPress }: { result: ResultSummary; onPress?: () => void }) {
  const { kind, score, band, submittedAt } = result;
  return (
    <ListRow
      leading={<Disc icon={kind === 'risk' ? 'activity' : 'sun'} tone={BAND_TONES[band]} />}
      title={`${RESULT_NAMES[kind]} ${score}`}
      subtitle={`${BAND_LABELS[kind][band]} · ${formatDate(submittedAt, 'short')}`}
      onPress={onPress}
    />
  );
}
