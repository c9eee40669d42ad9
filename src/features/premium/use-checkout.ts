import { useMutation, useQuery } from '@tanstack/react-query';

import { useGate } from '@/hooks/use-gate';
import { type PurchaseResult, StoreUnreachable } from '@/platform/purchases/entitlement';

type Request = 'purchase' | 'restore';

const UNREACHABLE = 'The store cannot be reached, so the purchase cannot be completed now. Try again later.';

const OUTCOMES: Record<Request, Record<PurchaseResult, string | null>> = {
  purchase: {
    success: null,
    cancelled: 'The purchase was cancelled. Nothing was charged.',
    failed: 'The purchase failed, and nothing was charged. Try again.',
  },
  restore: {
    success: null,
    cancelled: 'Restoring was cancelled.',
    failed: 'The store found no purchase to restore.',
  },
};

/** The store's price, Buy and Restore, and what to say when one of them did not go through. */
export function useCheckout() {
  const { entitlement } = useGate().device;
  const price = useQuery({ queryKey: ['price'], queryFn: () => entitlement.getPrice(), gcTime: 0 });
  const request = useMutation({ mutationFn: (kind: Request) => entitlement[kind](), gcTime: 0 });

  function problem(): string | null {
    if (request.isSuccess) return OUTCOMES[request.variables][request.data];
    if (request.isError)
      return request.error instanceof StoreUnreachable ? UNREACHABLE : OUTCOMES.purchase.failed;
    return price.isError ? UNREACHABLE : null;
  }

  return {
    price: price.isError ? undefined : price.data,
    problem: problem(),
    cancelled: request.data === 'cancelled',
    underWay: request.isPending ? request.variables : null,
    ask(kind: Request) {
      if (request.isPending) return;
      if (price.isError) void price.refetch();
      request.mutate(kind);
    },
    /** Forgets the last answer and asks for the price again. */
    startOver() {
      request.reset();
      void price.refetch();
    },
  };
}
