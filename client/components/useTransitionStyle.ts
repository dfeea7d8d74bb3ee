import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

/** A style for an Animated view that eases changes of `property`, unless motion is reduced. */
export function useTransitionStyle<Property extends string>(
  property: Property,
  duration: keyof typeof DURATIONS_MS,
) {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : DURATIONS_MS[duration],
  };
}
