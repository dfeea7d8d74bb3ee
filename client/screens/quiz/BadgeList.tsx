import { SectionTitle } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { Badge } from '@/services/api/generated';

import { BadgeArtwork } from './BadgeArtwork';
import { describeBadge } from './describeBadge';

export function BadgeList({ title, badges }: { title: string; badges: Badge[] }) {
  if (badges.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {badges.map((badge) => {
          const { name, requirement } = describeBadge(badge.rule);
          return (
            <ListRow
              key={badge.id}
              leading={<BadgeArtwork badge={badge} size={52} />}
              title={name}
              subtitle={requirement}
              tag={badge.earnedAt ? { label: 'Earned', tone: 'success' } : { label: 'Not yet' }}
            />
          );
        })}
      </ListCard>
    </>
  );
}
