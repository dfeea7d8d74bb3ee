import { Linking, Platform } from 'react-native';

import type { NativePurchase, StoreBillingModule } from './nativeModule';
import { createStoreBillingService } from './storeBilling';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'health.avens.app' } } }));

const USER_ID = '0b9f6c1e-5a52-4d0b-9c57-6f1d2e3a4b5c';
const OTHER_USER_ID = '7d1c2b3a-0000-4000-8000-000000000001';
const DAY_MS = 86_400_000;

function createPurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return {
    receipt: 'receipt',
    accountId: USER_ID,
    purchasedAtMs: 1,
    isEntitled: true,
    ...overrides,
  };
}

function createBilling(purchases: NativePurchase[] = []) {
  const store: jest.Mocked<StoreBillingModule> = {
    getPrice: jest.fn().mockResolvedValue('4,99 €'),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: 'new' }),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    syncTransactions: jest.fn(),
    finishTransactions: jest.fn(),
  };
  return { store, billing: createStoreBillingService(store) };
}

test('getPrice returns the price as the store formats it', async () => {
  expect(await createBilling().billing.getPrice()).toBe('4,99 €');
});

describe('purchase', () => {
  test('binds the monthly product to the user id', async () => {
    const { store, billing } = createBilling();

    await billing.purchase(USER_ID);

    expect(store.purchase).toHaveBeenCalledWith('avens_plus_monthly', USER_ID);
  });

  test('returns the receipt with the platform', async () => {
    const actual = await createBilling().billing.purchase(USER_ID);

    expect(actual).toEqual({
      status: 'purchased',
      receipt: { platform: Platform.OS, receipt: 'new' },
    });
  });

  test('leaves the transaction unfinished', async () => {
    const { store, billing } = createBilling();

    await billing.purchase(USER_ID);

    expect(store.finishTransactions).not.toHaveBeenCalled();
  });

  test.each(['cancelled', 'pending'] as const)('returns no receipt when %s', async (status) => {
    const { store, billing } = createBilling([createPurchase()]);
    store.purchase.mockResolvedValue({ status });

    expect(await billing.purchase(USER_ID)).toEqual({ status });
  });

  test('returns the existing receipt of an owned product', async () => {
    const { store, billing } = createBilling([createPurchase({ receipt: 'existing' })]);
    store.purchase.mockResolvedValue({ status: 'alreadyOwned' });

    expect(await billing.purchase(USER_ID)).toMatchObject({ receipt: { receipt: 'existing' } });
  });

  test('rejects when an owned product has no paid purchase', async () => {
    const { store, billing } = createBilling();
    store.purchase.mockResolvedValue({ status: 'alreadyOwned' });

    await expect(billing.purchase(USER_ID)).rejects.toThrow('no paid purchase');
  });
});

describe('restore', () => {
  test('returns the latest purchase of any user', async () => {
    const { billing } = createBilling([
      createPurchase(),
      createPurchase({ receipt: 'latest', accountId: OTHER_USER_ID, purchasedAtMs: 2 }),
    ]);

    expect(await billing.restore()).toEqual({ platform: Platform.OS, receipt: 'latest' });
  });

  test('returns null without a purchase', async () => {
    expect(await createBilling().billing.restore()).toBeNull();
  });

  test('synchronizes transactions only on iOS', async () => {
    const { store, billing } = createBilling();

    await billing.restore();

    expect(store.syncTransactions).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('currentStatus', () => {
  test.each<[string, string, Partial<NativePurchase>]>([
    ['active', 'before the expiry', { expiresAtMs: Date.now() + DAY_MS }],
    ['active', 'without an expiry', {}],
    ['active', 'for an upper-case account id', { accountId: USER_ID.toUpperCase() }],
    ['grace', 'while entitled after the expiry', { expiresAtMs: Date.now() - DAY_MS }],
    ['expired', 'after a refund', { isEntitled: false, expiresAtMs: Date.now() + DAY_MS }],
    ['none', 'for the purchase of another user', { accountId: OTHER_USER_ID }],
    ['none', 'for a purchase without an account id', { accountId: null }],
  ])('is %s %s', async (expected, _condition, overrides) => {
    const { billing } = createBilling([createPurchase(overrides)]);

    expect((await billing.currentStatus(USER_ID)).status).toBe(expected);
  });

  test('returns the latest receipt of the user', async () => {
    const { billing } = createBilling([
      createPurchase(),
      createPurchase({ receipt: 'renewal', purchasedAtMs: 2 }),
      createPurchase({ accountId: OTHER_USER_ID, purchasedAtMs: 3 }),
    ]);

    expect((await billing.currentStatus(USER_ID)).receipt?.receipt).toBe('renewal');
  });

  test('does not prompt for a password', async () => {
    const { store, billing } = createBilling();

    await billing.currentStatus(USER_ID);

    expect(store.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('finishPurchase', () => {
  test('finishes the subscription named in an App Store receipt', async () => {
    const { store, billing } = createBilling();
    // The value of `nonce` encodes to both characters that are specific to base64url.
    const payload = JSON.stringify({ originalTransactionId: '2000000123', nonce: '???>>>' });
    const receipt = `header.${Buffer.from(payload).toString('base64url')}.signature`;

    await billing.finishPurchase({ platform: 'ios', receipt });

    expect(store.finishTransactions).toHaveBeenCalledWith('2000000123');
  });

  test('does not call the store for a Google Play receipt', async () => {
    const { store, billing } = createBilling();

    await billing.finishPurchase({ platform: 'android', receipt: 'token' });

    expect(store.finishTransactions).not.toHaveBeenCalled();
  });
});

test('openSubscriptionSettings opens the subscription page of the store', async () => {
  const expected = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    android:
      'https://play.google.com/store/account/subscriptions?sku=avens_plus_monthly&package=health.avens.app',
  });

  await createBilling().billing.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});
