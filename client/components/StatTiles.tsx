import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

const MIN_TILE_WIDTH = 84;
/** A longer value, such as a range, needs a smaller font to fit the narrowest tile. */
const MAX_FULL_SIZE_LENGTH = 4;

/** A row of figures that wraps when the text is large. */
export function StatTiles({
  stats,
}: {
  stats: { value: string; label: string; caption?: string }[];
}) {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="sm" align="stretch">
      {stats.map(({ value, label, caption }) => (
        <Card
          key={label}
          accessible
          style={{
            flexGrow: 1,
            flexBasis,
            gap: 0,
            padding: SPACING.md,
            borderRadius: RADII.option,
          }}
        >
          <Text variant="heading" style={value.length > MAX_FULL_SIZE_LENGTH && styles.longValue}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary" style={styles.caption}>
              {caption}
            </Text>
          ) : null}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  longValue: { fontSize: 18 },
  caption: { marginTop: 'auto', paddingTop: SPACING.sm, fontSize: 11, lineHeight: 15 },
});
