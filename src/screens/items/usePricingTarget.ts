import { useState } from 'react';
import { create } from 'zustand';

import { findSoleCustomerId } from '@/domain/portalCustomer';
import { useAccount, useUser } from '@/hooks/useAccount';
import type { PricingTarget } from '@/lib/db/itemDetails';
import { requestCustomer } from '@/stores/customerRequest';
import { useDraftStore } from '@/stores/draft';

/** The last choice holds from item to item, until the account or the open draft changes. */
const useChoice = create(() => ({ scope: '', customerId: null as string | null }));

export interface PricingChoice {
  target: PricingTarget;
  /** Undefined for a user with a single customer. */
  chooseCustomer?: () => Promise<void>;
  /** Undefined while the user has chosen nobody. */
  clearChoice?: () => void;
}

/** Prices for the chosen customer, else the open draft's, else a portal user's only one. */
export function usePricingTarget(initialCustomerId?: string): PricingChoice {
  const draftId = useDraftStore(({ draft }) => draft?.localId);
  const draftCustomerId = useDraftStore(({ draft }) => draft?.customerId);
  const draftShipToCode = useDraftStore(({ draft }) => draft?.shipToCode);
  const scope = `${useAccount().key} ${draftId}`;
  const chosenId = useChoice((choice) => (choice.scope === scope ? choice.customerId : null));
  const [isInitialChoice, setIsInitialChoice] = useState(true);

  const soleCustomerId = findSoleCustomerId(useUser());
  const selectedId = (isInitialChoice && initialCustomerId) || chosenId;
  const customerId = selectedId ?? draftCustomerId ?? soleCustomerId ?? null;
  const target = {
    customerId,
    shipToCode: customerId === draftCustomerId ? draftShipToCode : undefined,
  };
  if (soleCustomerId) return { target };

  function setChoice(nextCustomerId: string | null) {
    setIsInitialChoice(false);
    useChoice.setState({ scope, customerId: nextCustomerId });
  }

  async function chooseCustomer() {
    const nextCustomerId = await requestCustomer(customerId ?? undefined);
    if (nextCustomerId) setChoice(nextCustomerId);
  }

  const canClear = selectedId !== null && selectedId !== draftCustomerId;
  return { target, chooseCustomer, clearChoice: canClear ? () => setChoice(null) : undefined };
}
