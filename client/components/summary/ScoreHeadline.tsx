import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { BAND_LABELS, BAND_TONES, RESULT_NAMES } from '@/constants/screening';
import { formatDate } from '@/lib/date/formatDate';
import type { ScreeningResult } from '@/lib/screening/results';

export function ScoreHeadline({
  result,
  onPress,
}: {
  result: ScreeningResult;
  onPress?: () => void;
}) {
  const { kind, score, band, submittedAt } = result;
  const dateText = formatDate(submittedAt, 'short');
  const bandLabel = BAND_LABELS[kind][band];
  // A wellness band, such as "Moderate impact", is too long for a tag beside the title.
  const hasTag = kind === 'risk';
  return (
    <ListRow
      leading={
        <Text variant="display" style={{ flexShrink: 0, minWidth: 44 }} align="center">
          {score}
        </Text>
      }
      title={`Latest ${RESULT_NAMES[kind].toLowerCase()}`}
      subtitle={hasTag ? dateText : `${bandLabel} · ${dateText}`}
      tag={hasTag ? { label: bandLabel, tone: BAND_TONES[band] } : undefined}
      onPress={onPress}
    />
  );
}
