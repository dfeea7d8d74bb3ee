import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import type { Weekday } from '@/services/api/generated';

const MONDAY = 1;

/** The first day of the device's week, 0 (Sunday) to 6. */
export function useFirstWeekday(): Weekday {
  const [firstWeekday] = useState(() => getCalendars()[0].firstWeekday);
  // expo-localization numbers weekdays from 1 (Sunday).
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}
