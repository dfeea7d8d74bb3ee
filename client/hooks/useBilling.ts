import { useMutation, useQuery } from '@tanstack/react-query';

import { AppError } from '@/lib/errors/AppError';
import type { ReceiptInput, Subscription } from '@/services/api/generated';
import { SUBSCRIPTION_QUERY_KEY } from '@/services/api/queryClient';

import { useServices } from './useServices';
import { useAccount } from './useSession';

const RECEIPT_CHECK_INTERVAL_MS = 5 * 60_000;

export type PurchaseOutcome = 'subscribed' | 'cancelled' | 'pending' | 'notFound';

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

  return useMutation({
    async mutationFn(action: 'subscribe' | 'restore'): Promise<PurchaseOutcome> {
      // Asking the server first avoids charging someone who is offline or already subscribed.
      const { data: current } = await api.getSubscription();
      queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, current);
      if (current.status === 'active') return 'subscribed';

      let receipt: ReceiptInput | null;
      if (action === 'subscribe') {
        const result = await billing.purchase(userId).catch(throwStoreRefusal);
        if (result.status !== 'purchased') return result.status;
        receipt = result.receipt;
      } else {
        receipt = await billing.restore().catch(throwStoreRefusal);
      }
      return receipt && (await verifyReceipt(receipt)).status !== 'expired'
        ? 'subscribed'
        : 'notFound';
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
