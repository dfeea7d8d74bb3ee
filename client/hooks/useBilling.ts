import { useMutation, useQuery } from '@tanstack/react-query';

import { AppError, getErrorCode } from '@/lib/errors/AppError';
import { isSubscribed } from '@/lib/subscription/isSubscribed';
import type { ReceiptInput, Subscription } from '@/services/api/generated';
import { SUBSCRIPTION_QUERY_KEY } from '@/services/api/queryClient';

import { useServices } from './useServices';
import { useAccount } from './useSession';

const RECEIPT_CHECK_INTERVAL_MS = 5 * 60_000;

/** `unverified`: the store completed the purchase, and the server has not recorded it yet. */
export type PurchaseOutcome = 'subscribed' | 'cancelled' | 'pending' | 'unverified' | 'notFound';

export function usePriceQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['price'],
    queryFn: () => billing.getPrice(),
    meta: { isTransient: true },
  });
}

export function usePurchaseMutation() {
  const { billing } = useServices();
  const { api, userId, queryClient } = useAccount();
  const verifyReceipt = useReceiptVerifier();

  async function verifyPurchase(receipt: ReceiptInput): Promise<PurchaseOutcome> {
    try {
      const { status } = await verifyReceipt(receipt);
      return status === 'expired' ? 'notFound' : 'subscribed';
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'invalid_receipt' || code === 'purchase_in_use') throw error;
      return code === 'purchase_pending' ? 'pending' : 'unverified';
    }
  }

  return useMutation({
    async mutationFn(action: 'subscribe' | 'restore' | 'recheck'): Promise<PurchaseOutcome> {
      // Asking the server first avoids charging someone who is offline or already subscribed.
      const { data: current } = await api.getSubscription();
      queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, current);
      if (isSubscribed(current)) return 'subscribed';

      switch (action) {
        case 'subscribe': {
          const result = await billing.purchase(userId).catch(throwStoreRefusal);
          return result.status === 'purchased' ? verifyPurchase(result.receipt) : result.status;
        }
        case 'restore': {
          const receipt = await billing.restore().catch(throwStoreRefusal);
          return receipt ? verifyPurchase(receipt) : 'notFound';
        }
        case 'recheck': {
          const { status, receipt } = await billing.currentStatus(userId).catch(throwStoreRefusal);
          return receipt && status !== 'expired' ? verifyPurchase(receipt) : 'pending';
        }
      }
    },
  });
}

/** Completes an interrupted or newly approved purchase, at launch and on foreground. */
export function useReceiptCheck(): void {
  const { billing } = useServices();
  const { userId } = useAccount();
  const verifyReceipt = useReceiptVerifier();
  useQuery({
    queryKey: ['receiptCheck'],
    async queryFn() {
      const { receipt } = await billing.currentStatus(userId);
      return receipt && verifyReceipt(receipt);
    },
    // Without a receipt the check costs no request, so it runs on every foreground.
    staleTime: ({ state }) => (state.data ? RECEIPT_CHECK_INTERVAL_MS : 0),
    meta: { isTransient: true },
  });
}

function useReceiptVerifier(): (receipt: ReceiptInput) => Promise<Subscription> {
  const { billing } = useServices();
  const { api, queryClient } = useAccount();
  return async (receipt) => {
    const { data } = await api.verifySubscription({ body: receipt });
    await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
    queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, data);
    await billing.finishPurchase(receipt);
    return data;
  };
}

function throwStoreRefusal(cause: unknown): never {
  throw new AppError('purchase_refused', { cause });
}
