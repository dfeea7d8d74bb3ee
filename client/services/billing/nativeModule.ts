export interface NativePurchase {
  /** The transaction's JWS on iOS, the purchase token on Android. */
  receipt: string;
  /** appAccountToken (upper case) or obfuscatedAccountId. A purchase outside the app has none. */
  accountId?: string | null;
  purchasedAtMs: number;
  /** iOS only. */
  expiresAtMs?: number;
  /** Paid for or in its grace period, and not refunded. */
  isEntitled: boolean;
}

type NativePurchaseResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'cancelled' }
  | { status: 'pending' }
  | { status: 'alreadyOwned' };

/** The contract of modules/store-billing. */
export interface StoreBillingModule {
  getPrice(productId: string): Promise<string>;
  purchase(productId: string, accountId: string): Promise<NativePurchaseResult>;
  /** The store account's purchases, in any order, excluding pending ones. */
  getPurchases(productId: string): Promise<NativePurchase[]>;
  /** iOS only. Prompts for the App Store password. */
  syncTransactions(): Promise<void>;
  /** iOS only. Finishes the subscription's first transaction and its renewals. */
  finishTransactions(originalTransactionId: string): Promise<void>;
}
