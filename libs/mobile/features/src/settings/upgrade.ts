import { invalidateTopics, Observable, useAccountScope, useObservable } from '@liasse/core';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useAccount } from '../account';

export type PlanLimit = 'storage' | 'connections' | 'banks';

export interface UpgradeRequest {
  /** Omitted when no action was refused. */
  limit?: PlanLimit;
  /** Resumes the refused action. Not called if the sheet was closed before the plan changed. */
  onUpgraded?: () => void;
}

const currentRequest = new Observable<UpgradeRequest | null>(null);

export function useUpgrade(): { showUpgrade: (request?: UpgradeRequest) => void } {
  const { queryClient } = useAccountScope();
  return useMemo(
    () => ({
      showUpgrade(request = {}): void {
        currentRequest.setValue(request);
        // A refusal may be the first sign that the cached plan has ended.
        void invalidateTopics(queryClient, ['account']);
      },
    }),
    [queryClient],
  );
}

export function closeUpgrade(): void {
  currentRequest.setValue(null);
}

export function useUpgradeRequest(): UpgradeRequest | null {
  useEffect(() => closeUpgrade, []);
  return useObservable(currentRequest);
}

/** Calls `listener` when the account leaves the free plan, whichever device made the purchase. */
export function useUpgradeListener(listener: () => void): void {
  const plan = useAccount().data?.plan;
  const previousPlan = useRef(plan);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    if (previousPlan.current === 'free' && plan && plan !== 'free') notifyListener();
    previousPlan.current = plan;
  }, [plan]);
}
