import { getToday } from '@/domain/dates';
import { applyDraftChanges } from '@/domain/draftChanges';
import { listRenewalNotices, renewDates, renewPrices } from '@/domain/draftRenewal';
import { type DraftProblem, findDraftProblem } from '@/domain/draftValidation';
import { listAllowedTypes } from '@/domain/transactionTypes';
import { type Company, loadCompany } from '@/lib/db/company';
import { findCustomer } from '@/lib/db/customers';
import { loadDraftItems } from '@/lib/db/draftDefaults';

import { setDraftContent, useDraftStore } from '../draft';
import { useSettings } from '../settings';
import { type EditorContext, enqueueEdit } from './editQueue';

interface RenewalResult {
  hasChanges: boolean;
  problem: DraftProblem | null;
}

export function getShipDays(company: Company): number {
  return useSettings.getState().shipDays ?? company.shipDays;
}

/**
 * Brings the open draft up to the device's current prices and date, and validates it. It runs on
 * opening and before Review, because a pull or midnight can come at any time. Each change becomes
 * a notice.
 */
export function renewDraft({ database, user }: EditorContext): Promise<RenewalResult | null> {
  return enqueueEdit(
    async (draft) => {
      const company = await loadCompany(database);
      const customer = await findCustomer(database, draft.customerId);
      const dates = renewDates(draft, getToday(), getShipDays(company));
      const saleItems = await loadDraftItems(database, { ...draft, ...dates }, draft.lines);
      return { company, customer, dates, saleItems };
    },
    (draft, { company, customer, dates, saleItems }) => {
      const hasStandardTerms = customer && !user.permissions.includes('override_price');
      const prices = renewPrices(draft, saleItems, hasStandardTerms ? customer.discountPct : null);
      const renewedDraft = {
        ...applyDraftChanges(draft, { ...dates, ...prices }),
        // A new customer's `localId` resolves to its ERP id once it has one.
        customerId: customer?.id ?? draft.customerId,
        customerName: customer?.name ?? draft.customerName,
      };
      const newNotices = listRenewalNotices(draft, renewedDraft);
      const notices = [...newNotices, ...useDraftStore.getState().notices];
      setDraftContent({ draft: renewedDraft, saleItems, notices });

      const problem = findDraftProblem(renewedDraft, {
        saleItems,
        allowedTypes: listAllowedTypes(user, company),
        isCustomerActive: customer?.status === 'active',
        requiresSalesperson: user.role !== 'portal',
        requiresWarehouse: company.requireWarehouse,
      });
      return { hasChanges: newNotices.length > 0, problem };
    },
  );
}
