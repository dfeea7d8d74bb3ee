import { StatTiles } from '@/components/StatTiles';
import type { ImportPlan } from '@/lib/import/planImport';
import { selectNoun } from '@/lib/text/formatCount';

export function PlanTiles({ plan: { changes, periodCount } }: { plan: ImportPlan }) {
  return (
    <StatTiles
      stats={[
        { value: String(changes.length), label: selectNoun(changes.length, 'Day') },
        { value: String(periodCount), label: selectNoun(periodCount, 'Period') },
      ]}
    />
  );
}
