import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Avatar } from '@/components/Avatar';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { useCurrentMinute } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useSync';
import { describeConsultation, formatStart } from '@/lib/booking/formatAppointment';
import { isInsideCancelNotice } from '@/lib/booking/selection';
import { AppError } from '@/lib/errors/AppError';
import type { Centre, Slot } from '@/services/api/generated';

/** Below this visible height, divided by the font scale, the summary would cover the form. */
const MIN_HEIGHTS_FOR_SUMMARY = { withoutBanner: 540, withBanner: 640 };

interface BookingFooterProps {
  slot: Slot | undefined;
  centre: Centre | undefined;
  error: unknown;
  confirmLabel: string;
  isBusy: boolean;
  onConfirm: (slot: Slot) => void;
}

export function BookingFooter({
  slot,
  centre,
  error,
  confirmLabel,
  isBusy,
  onConfirm,
}: BookingFooterProps) {
  const now = useCurrentMinute();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const visibleError = isOnline ? error : new AppError('offline');
  const isShortNotice = slot !== undefined && isInsideCancelNotice(slot, now);
  const minHeight =
    MIN_HEIGHTS_FOR_SUMMARY[visibleError || isShortNotice ? 'withBanner' : 'withoutBanner'];
  const isSummaryVisible = (height - keyboardHeight) / fontScale >= minHeight;
  return (
    <Column gap="md">
      <ErrorBanner error={visibleError} />
      {!slot && !visibleError && (
        <Text variant="caption" color="textSecondary" align="center">
          Choose a time to continue.
        </Text>
      )}
      {slot && isSummaryVisible && (
        <ListRow
          isDense
          leading={!isCompact && <Avatar name={slot.midwifeName} tone="success" />}
          title={formatStart({ ...slot, centre }, now)}
          subtitle={`${describeConsultation({ ...slot, centre })}\u00a0·\u00a0${slot.durationMin}\u00a0min`}
        />
      )}
      {isShortNotice && (
        <Banner icon="clock" message="This is under 24 hours away, so it cannot be cancelled." />
      )}
      <Button
        label={confirmLabel}
        isDisabled={!slot}
        isBusy={isBusy}
        onPress={() => slot && onConfirm(slot)}
      />
    </Column>
  );
}
