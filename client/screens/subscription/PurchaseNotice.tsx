import { Banner, ErrorBanner } from '@/components/Banner';
import type { PurchaseOutcome } from '@/hooks/useBilling';
import { AppError } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';

export function PurchaseNotice({
  outcome,
  error,
}: {
  outcome: PurchaseOutcome | undefined;
  error: unknown;
}) {
  switch (outcome) {
    case 'cancelled':
      return (
        <Banner
          isAnnounced
          tone="neutral"
          message="Purchase cancelled. You have not been charged."
        />
      );
    case 'pending':
      return (
        <Banner
          isAnnounced
          icon="clock"
          message={getErrorMessage(new AppError('purchase_pending'))}
        />
      );
    case 'unverified':
      return (
        <Banner
          isAnnounced
          icon="clock"
          message="Your purchase is safe, but we could not confirm it yet. You do not need to pay again."
        />
      );
    case 'notFound':
      return (
        <Banner isAnnounced message="There is no active subscription on this store account." />
      );
    default:
      return <ErrorBanner error={error} />;
  }
}
