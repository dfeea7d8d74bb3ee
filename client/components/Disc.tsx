import { RADII, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface DiscProps {
  icon?: IconName;
  /** One or two characters, shown when there is no icon. */
  text?: string;
  tone?: Tone;
  size?: number;
}

/** A decorative tinted circle around an icon, a number or initials. */
export function Disc({ icon, text, tone = 'neutral', size = 44 }: DiscProps) {
  const { background, icon: color } = TONES[tone];
  const backgroundColor = useColors()[background];
  const fontSize = Math.max(15, size * 0.33);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.pill, backgroundColor }}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
      ) : (
        <Text
          weight="semibold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.45 }}
        >
          {text}
        </Text>
      )}
    </Column>
  );
}
