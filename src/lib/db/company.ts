import type { Database } from './database';
import { companySettings, erpOptions, syncState } from './schema';

/** The company's settings, the ERP's options and the age of the data. */
export type Company = Awaited<ReturnType<typeof loadCompany>>;

/** The values that apply until the first pull brings the company's own. */
const DEFAULTS = {
  name: '',
  currency: 'USD',
  checkCredit: true,
  warnDuplicateItems: true,
  allowPrintEmail: true,
  requireWarehouse: false,
  requireSignature: false,
  shipDays: 1,
  defaultTaxSchedule: '',
  defaultTermsCode: '',
  defaultPriceLevel: '',
  priceDecimals: 2,
  purchaseControlMode: 'off' as const,
  purchaseControlBasis: 'customer' as const,
  canCreateInvoices: false,
};

export async function loadCompany(database: Database) {
  const settings = await database.select().from(companySettings).get();
  const options = await database.select().from(erpOptions).get();
  const state = await database.select().from(syncState).get();
  return {
    ...DEFAULTS,
    ...settings,
    ...options,
    hasSynced: Boolean(state?.lastFullSyncAt),
    lastSyncAt: state?.lastSyncAt ?? null,
    erpRefreshedAt: state?.erpRefreshedAt ?? null,
  };
}
