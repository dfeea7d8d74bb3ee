import type { ReceiptInput, SubscriptionStatus } from '@/services/api/generated';
import type { BillingService } from '@/services/billing/types';

interface BillingControls {
  /** What the store reports at the next Restore or foreground. */
  status: SubscriptionStatus;
  purchaseOutcome: 'purchased' | 'cancelled' | 'pending' | 'refused';
  isStoreReachable: boolean;
}

export const billingControls: BillingControls = {
  status: 'none',
  purchaseOutcome: 'purchased',
  isStoreReachable: true,
};

let buyerId: string | undefined;

function getReceipt(): ReceiptInput | null {
  const { status } = billingControls;
  return status === 'none' ? null : { platform: 'ios', receipt: `dev:${status}` };
}

export const fakeBillingService: BillingService = {
  async getPrice() {
    if (!billingControls.isStoreReachable) throw new Error('isStoreReachable is false');
    return '€4.99';
  },
  async purchase(userId) {
    const { purchaseOutcome } = billingControls;
    if (purchaseOutcome === 'refused') throw new Error('purchaseOutcome is refused');
    if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
    buyerId = userId;
    billingControls.status = 'active';
    return { status: 'purchased', receipt: { platform: 'ios', receipt: 'dev:active' } };
  },
  restore: async () => getReceipt(),
  currentStatus: async (userId) =>
    (buyerId ?? userId) === userId
      ? { status: billingControls.status, receipt: getReceipt() }
      : { status: 'none', receipt: null },
  finishPurchase: async () => undefined,
  openSubscriptionSettings: async () =>
    console.info('Set avensDev.billing.status to change the subscription'),
};
