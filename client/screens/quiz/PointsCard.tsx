import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';
import { formatCount, selectNoun } from '@/lib/text/formatCount';
import type { Badge } from '@/services/api/generated';

import { BadgeArtwork } from './BadgeArtwork';

const MIN_TEXT_WIDTH = 90;

export function PointsCard({ points, badges }: { points: number; badges: Badge[] }) {
  const separator = useIsCompact() ? '\n' : ' · ';
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt).length;
  return (
    <Card accessible background="heroCard" style={{ paddingHorizontal: SPACING.xl }}>
      <Row wrap gap="sm">
        <Column style={{ flexGrow: 1, flexBasis }}>
          <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {points}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {selectNoun(points, 'point')}
            {separator}
            {earnedCount} of {formatCount(badges.length, 'badge')}
          </Text>
        </Column>
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          {badges.map((badge) => (
            <BadgeArtwork key={badge.id} badge={badge} size={44} isOnHero />
          ))}
        </Row>
      </Row>
    </Card>
  );
}
