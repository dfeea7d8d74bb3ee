import { StatTiles } from '@/components/StatTiles';
import type { ImportPlan } from '@/lib/import/planImport';

export function PlanTiles({ plan: { changes, periodCount } }: { plan: ImportPlan }) {
  return (
    <StatTiles
      stats={[
        { value: String(changes.length), label: changes.length === 1 ? 'Day' : 'Days' },
        { value: String(periodCount), label: periodCount === 1 ? 'Period' : 'Periods' },
      ]}
    />
  );
}
