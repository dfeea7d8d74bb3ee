import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';

const RESEND_DELAY_SECONDS = 60;

/** Counts down from when it mounts, by the clock, so time spent in the mail app counts. */
export function ResendButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    const mountedAt = Date.now();
    const timer = setInterval(() => {
      setRemainingSeconds(
        Math.max(0, RESEND_DELAY_SECONDS - Math.floor((Date.now() - mountedAt) / 1000)),
      );
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="secondary"
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={isWaiting}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
