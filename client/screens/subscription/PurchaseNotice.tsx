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
      return <Banner tone="neutral" message="Purchase cancelled. You have not been charged." />;
    case 'pending':
      return <Banner icon="clock" message={getErrorMessage(new AppError('purchase_pending'))} />;
    case 'notFound':
      return <Banner message="There is no active subscription on this store account." />;
    default:
      return <ErrorBanner error={error} />;
  }
}
