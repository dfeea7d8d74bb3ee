import { DISCLAIMER } from '@/constants/screening';
import type { ColorToken } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Disclaimer({ color = 'textSecondary' }: { color?: ColorToken }) {
  return (
    <Row gap="sm" justify="center">
      <Icon name="info" size={16} color={color} />
      <Text variant="caption" color={color}>
        {DISCLAIMER}
      </Text>
    </Row>
  );
}
