import { type ColorToken, RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  background?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  size = TOUCH_TARGET,
  isDisabled,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
        backgroundColor: background && colors[background],
      }}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}
