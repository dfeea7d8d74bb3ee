import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, type ColorToken, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'plainOnHero' | 'destructive';

const VARIANTS: Record<ButtonVariant, { background?: ColorToken; foreground: ColorToken }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  plain: { foreground: 'text' },
  plainOnHero: { foreground: 'onHero' },
  destructive: { foreground: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const disabledColor = background ? 'textSecondary' : 'outline';
  const color = isDisabled ? disabledColor : foreground;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === 'small' ? 'body' : 'subheading'}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  regular: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.xl },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg },
});
