import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';
import type { Referral } from '@/services/api/generated';

interface ReferralCardProps {
  referral: Pick<Referral, 'specialty' | 'text'>;
  /** Draws it as a tile inside another card. */
  isNested?: boolean;
  /** Truncates the text, where a press leads to all of it. */
  maxLineCount?: number;
}

export function ReferralCard({ referral, isNested, maxLineCount }: ReferralCardProps) {
  return (
    <Card
      background={isNested ? 'background' : 'surface'}
      style={[{ gap: 2 }, isNested && { borderRadius: RADII.tile, padding: SPACING.md }]}
    >
      <Text variant="overline" color="textSecondary">
        Referred to
      </Text>
      <Text weight="semibold">{referral.specialty}</Text>
      {referral.text ? (
        <Text
          variant={isNested ? 'caption' : 'body'}
          color="textSecondary"
          numberOfLines={maxLineCount}
        >
          {referral.text}
        </Text>
      ) : null}
    </Card>
  );
}
