import type { ReceiptInput, SubscriptionStatus } from '@/services/api/generated';

export type PurchaseResult =
  { status: 'purchased'; receipt: ReceiptInput } | { status: 'cancelled' } | { status: 'pending' };

/** What the device knows. Only the server's verification of `receipt` grants access. */
export interface StoreStatus {
  status: SubscriptionStatus;
  receipt: ReceiptInput | null;
}

/** The device's app store. Each method rejects when the store refuses or is unreachable. */
export interface BillingService {
  /** The monthly price, formatted by the store. */
  getPrice(): Promise<string>;
  purchase(userId: string): Promise<PurchaseResult>;
  /** The store account's latest purchase, whichever user made it. May prompt for a password. */
  restore(): Promise<ReceiptInput | null>;
  /** The latest purchase made for `userId`. Never prompts. */
  currentStatus(userId: string): Promise<StoreStatus>;
  /** Tells the store that the server has recorded the purchase. */
  finishPurchase(receipt: ReceiptInput): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
}
