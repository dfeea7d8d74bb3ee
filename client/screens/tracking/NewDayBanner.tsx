import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/lib/date/formatDate';
import type { CalendarDate } from '@/services/api/generated';

/** Shows when the log of `date` was opened as today's and is still open on a later day. */
export function NewDayBanner({ date }: { date: CalendarDate }) {
  const navigation = useNavigation();
  const today = useToday();
  const [wasOpenedAsToday] = useState(date === today);
  if (!wasOpenedAsToday || date >= today) return null;
  return (
    <Banner
      icon="sunrise"
      message={`It is now ${formatDate(today, 'weekdayDayMonth')}.`}
      action={{
        label: 'Switch to today',
        onPress: () => navigation.navigate('DayLog', { date: today }),
      }}
    />
  );
}
