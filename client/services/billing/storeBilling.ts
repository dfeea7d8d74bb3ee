import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { ReceiptInput, SubscriptionStatus } from '@/services/api/generated';

import type { NativePurchase, StoreBillingModule } from './nativeModule';
import type { BillingService } from './types';

const PRODUCT_ID = 'avens_plus_monthly';

function toReceiptInput(receipt: string): ReceiptInput {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', receipt };
}

function findLatestPurchase(purchases: NativePurchase[]): NativePurchase | undefined {
  return [...purchases].sort((first, second) => second.purchasedAtMs - first.purchasedAtMs)[0];
}

/** Google Play does not tell the device about a grace period, so Android reports it as active. */
function getPurchaseStatus({ isEntitled, expiresAtMs }: NativePurchase): SubscriptionStatus {
  if (!isEntitled) {
    return 'expired';
  }
  return expiresAtMs !== undefined && expiresAtMs <= Date.now() ? 'grace' : 'active';
}

/** The server has already verified `jws`. */
function readOriginalTransactionId(jws: string): string {
  const [, base64UrlPayload = ''] = jws.split('.');
  const base64Payload = base64UrlPayload.replaceAll('-', '+').replaceAll('_', '/');
  // Hermes's atob can reject input without padding, which a JWS omits.
  const payload = atob(base64Payload.padEnd(Math.ceil(base64Payload.length / 4) * 4, '='));
  return (JSON.parse(payload) as { originalTransactionId: string }).originalTransactionId;
}

function getSubscriptionSettingsUrl(): string {
  if (Platform.OS === 'ios') {
    return 'https://apps.apple.com/account/subscriptions';
  }
  const packageName = Constants.expoConfig?.android?.package;
  return `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${packageName}`;
}

/** `store` is `requireNativeModule('StoreBilling')`, which Expo Go does not contain. */
export function createStoreBillingService(store: StoreBillingModule): BillingService {
  async function getLatestReceipt(): Promise<ReceiptInput | null> {
    const purchase = findLatestPurchase(await store.getPurchases(PRODUCT_ID));
    return purchase ? toReceiptInput(purchase.receipt) : null;
  }

  return {
    getPrice: () => store.getPrice(PRODUCT_ID),

    async purchase(userId) {
      const result = await store.purchase(PRODUCT_ID, userId);
      if (result.status === 'purchased') {
        return { status: 'purchased', receipt: toReceiptInput(result.receipt) };
      }
      if (result.status !== 'alreadyOwned') {
        return result;
      }
      const receipt = await getLatestReceipt();
      if (!receipt) {
        throw new Error(`Product ${PRODUCT_ID} is already owned but has no paid purchase`);
      }
      return { status: 'purchased', receipt };
    },

    async restore() {
      if (Platform.OS === 'ios') {
        await store.syncTransactions();
      }
      return getLatestReceipt();
    },

    async currentStatus(userId) {
      const purchases = await store.getPurchases(PRODUCT_ID);
      const purchase = findLatestPurchase(
        purchases.filter(({ accountId }) => accountId?.toLowerCase() === userId),
      );
      if (!purchase) {
        return { status: 'none', receipt: null };
      }
      return { status: getPurchaseStatus(purchase), receipt: toReceiptInput(purchase.receipt) };
    },

    async finishPurchase({ platform, receipt }) {
      // The server acknowledges a Google Play purchase.
      if (platform === 'ios') {
        await store.finishTransactions(readOriginalTransactionId(receipt));
      }
    },

    openSubscriptionSettings: () => Linking.openURL(getSubscriptionSettingsUrl()),
  };
}
