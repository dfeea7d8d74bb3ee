import { StyleSheet } from 'react-native';

import { type ColorToken, SPACING, TEXT_STYLES, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  /** Shown after the label, in place of the underline. */
  icon?: IconName;
  accessibilityLabel?: string;
}

/** Takes one line of layout, with a full-size touch target around it. */
export function TextLink({
  label,
  onPress,
  color = 'text',
  icon,
  accessibilityLabel = label,
}: TextLinkProps) {
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="caption" weight="semibold" color={color} style={!icon && styles.underline}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

const TARGET_PADDING = (TOUCH_TARGET - TEXT_STYLES.caption.lineHeight) / 2;

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: TARGET_PADDING,
    marginVertical: -TARGET_PADDING,
  },
  underline: { textDecorationLine: 'underline' },
});
