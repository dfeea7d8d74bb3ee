import { DISCLAIMER, SCORES_DISCLAIMER } from '@/constants/screening';
import type { ColorToken } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface DisclaimerProps {
  color?: ColorToken;
  /** Names the scores, on a screen where "This" could mean a note or a schedule. */
  isAboutScores?: boolean;
}

export function Disclaimer({ color = 'textSecondary', isAboutScores }: DisclaimerProps) {
  return (
    <Row gap="sm" justify="center">
      <Icon name="info" size={16} color={color} />
      <Text variant="caption" color={color}>
        {isAboutScores ? SCORES_DISCLAIMER : DISCLAIMER}
      </Text>
    </Row>
  );
}
