import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { useTransitionStyle } from './useTransitionStyle';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: it shrinks and dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle('transform', 'short');
  return (
    <AnimatedPressable
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        transitionStyle,
        { opacity: isPressed ? 0.85 : 1, transform: [{ scale: isPressed ? 0.98 : 1 }] },
      ]}
      {...props}
    />
  );
}
