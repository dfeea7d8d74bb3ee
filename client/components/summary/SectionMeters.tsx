import { Meter } from '@/components/Meter';
import type { SectionScore } from '@/services/api/generated';

export function SectionMeters({ sections }: { sections: SectionScore[] }) {
  return sections.map(({ section, points, maxPoints }) => (
    <Meter
      key={section}
      label={section}
      valueText={`${points} of ${maxPoints}`}
      value={points}
      maxValue={maxPoints}
    />
  ));
}
