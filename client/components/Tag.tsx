import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. For something selectable, use Chip. */
export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { background, text } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor,
        maxWidth: '100%',
        borderRadius: RADII.tile,
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
      }}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" weight="semibold" color={text} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Row>
  );
}
