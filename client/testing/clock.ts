import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/**
 * Moves the device's clock, which then keeps running. Timers stay real: Reanimated's frame loop
 * never finishes under fake ones.
 */
export async function setDeviceTime(timestamp: string | number) {
  jest.useFakeTimers({
    now: new Date(timestamp),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
  // The clock hooks read the time again on foreground.
  await act(async () => focusManager.onFocus());
}
