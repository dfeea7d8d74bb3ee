import { SectionTitle } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { describeSkippedExamples, describeSkippedGroup } from '@/lib/import/messages';
import type { SkippedGroup } from '@/lib/import/types';

export function SkippedList({ groups }: { groups: SkippedGroup[] }) {
  if (groups.length === 0) return null;
  return (
    <>
      <SectionTitle title="Left out" />
      <ListCard>
        {groups.map((group) => (
          <ListRow
            key={group.reason}
            title={describeSkippedGroup(group)}
            subtitle={describeSkippedExamples(group)}
          />
        ))}
      </ListCard>
    </>
  );
}
