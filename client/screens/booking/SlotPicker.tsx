import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { type DayPeriod, getDayPeriod, listSlotDays } from '@/lib/booking/slots';
import { getTimeZoneLabel } from '@/lib/booking/timeZones';
import { groupItems } from '@/lib/collection/groupItems';
import { formatDate } from '@/lib/date/formatDate';
import type { CalendarDate, Slot } from '@/services/api/generated';

import { SlotDayStrip } from './SlotDayStrip';

const MIN_CHIP_WIDTH = 76;
const PERIOD_LABELS: Record<DayPeriod, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};

interface SlotPickerProps {
  /** By start time. */
  slots: Slot[];
  timeZone: string | undefined;
  selectedSlot: Slot | undefined;
  onSelect: (slot: Slot) => void;
}

export function SlotPicker({ slots, timeZone, selectedSlot, onSelect }: SlotPickerProps) {
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const chipWidth = useChipWidth();
  const days = listSlotDays(slots, timeZone, selectedDate);
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  if (!day) return null;
  const zoneLabel = day.slots[0] && getTimeZoneLabel(day.slots[0].startsAt, timeZone);
  const hasSelectedTime = ({ startsAt }: Slot) => startsAt === selectedSlot?.startsAt;
  const concurrentSlots = slots.filter(hasSelectedTime);

  return (
    <Column gap="lg">
      <Column gap="md">
        <Row wrap gap="sm" justify="space-between">
          <Text role="heading" variant="subheading">
            {formatDate(day.date, 'month')}
          </Text>
          {zoneLabel ? <Tag icon="globe" label={zoneLabel} /> : null}
        </Row>
        <SlotDayStrip days={days} selectedDate={day.date} onSelect={setSelectedDate} />
      </Column>
      {day.slots.length === 0 && (
        <Text color="textSecondary">This day is now full. Choose another day.</Text>
      )}
      {Array.from(
        groupItems(day.slots, (slot) => getDayPeriod(slot, timeZone)),
        ([period, periodSlots]) => (
          <Column key={period} gap="lg">
            <ChipGroup label={PERIOD_LABELS[period]}>
              {periodSlots.map((slot) => (
                <Chip
                  key={slot.startsAt}
                  role="radio"
                  label={formatDate(slot.startsAt, 'time', timeZone)}
                  isSelected={hasSelectedTime(slot)}
                  style={{ width: chipWidth, paddingHorizontal: 0 }}
                  onPress={() => {
                    setSelectedDate(day.date);
                    if (!hasSelectedTime(slot)) onSelect(slot);
                  }}
                />
              ))}
            </ChipGroup>
            {concurrentSlots.length > 1 && periodSlots.some(hasSelectedTime) && (
              <ChipGroup label="Midwives free at this time">
                {concurrentSlots.map((slot) => (
                  <Chip
                    key={slot.id}
                    role="radio"
                    icon="user"
                    label={slot.midwifeName || 'Midwife'}
                    isSelected={slot.id === selectedSlot?.id}
                    onPress={() => onSelect(slot)}
                  />
                ))}
              </ChipGroup>
            )}
          </Column>
        ),
      )}
    </Column>
  );
}

function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {children}
      </Row>
    </Column>
  );
}

/** The width at which as many equal columns as fit fill the screen. */
function useChipWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * SCREEN_PADDING + SPACING.sm;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_CHIP_WIDTH * fontScale + SPACING.sm)));
  return Math.floor(rowWidth / columnCount) - SPACING.sm;
}
