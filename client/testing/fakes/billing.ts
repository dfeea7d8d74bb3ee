import type { BillingService } from '@/services/billing/types';

export const RECEIPT = { platform: 'ios', receipt: 'receipt-1' } as const;

export function createFakeBillingService(): jest.Mocked<BillingService> {
  return {
    getPrice: jest.fn().mockResolvedValue('€4.99'),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: RECEIPT }),
    restore: jest.fn().mockResolvedValue(null),
    currentStatus: jest.fn().mockResolvedValue({ status: 'none', receipt: null }),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    openSubscriptionSettings: jest.fn().mockResolvedValue(undefined),
  };
}
