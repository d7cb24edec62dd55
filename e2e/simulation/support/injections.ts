import { setTimeout as sleep } from 'node:timers/promises';

import type { SageControl, SageRow } from '../../support/SageControl';
import { VOLATILE_ITEM_CODES } from './entryActions';
import type { Environment } from './officeActions';

type Injection = (environment: Environment) => Promise<unknown>;

const CREATE_OPERATIONS = [
  'CreateSalesOrder',
  'CreateSalesOrder',
  'UpdateSalesOrder',
  'SO_InvoiceHeaderSPECIAL',
  'CreateCustomer',
  'PreAuthorizeCreditCard',
];
const OUTAGE_MS = 1000;
/** The stand-in commits after its delay, so a call in progress outlives a killed process. */
const SLOW_CALL = { delaySeconds: 0.1 };

async function findSimulatedRows(sage: SageControl, table: string, columnValues: SageRow = {}) {
  const rows = await sage.findRows(table, columnValues);
  return rows.filter((row) => row.CustomerPONo?.startsWith('SIM-'));
}

async function updateRandomRow(
  { deployment, random }: Environment,
  table: string,
  values: SageRow,
) {
  const { DateUpdated: _, ...row } = random.drawElement(await deployment.sage.findRows(table, {}));
  await deployment.sage.upsertRows(table, [{ ...row, ...values }]);
}

/** Each starts with a round, and the ERP's faults are cleared when the round ends. */
export const FAULTS: Record<string, Injection> = {
  async killWorker({ deployment, random }) {
    await deployment.sage.setFaults(SLOW_CALL);
    await sleep(random.drawInteger(300, 1200));
    await random.drawElement(deployment.workers).restart();
  },
  async killApi({ deployment, random }) {
    await deployment.sage.setFaults(SLOW_CALL);
    await sleep(random.drawInteger(0, 800));
    await random.drawElement(deployment.apis).restart();
    await deployment.waitForApis();
  },
  dropErpReplies: ({ deployment }) =>
    deployment.sage.setFaults({ droppedReplies: [...CREATE_OPERATIONS, 'GetNextSalesOrderNo'] }),
  dropErpRequests: ({ deployment }) =>
    deployment.sage.setFaults({ droppedRequests: [...CREATE_OPERATIONS, 'PreviewSalesOrder'] }),
  async stopErp({ deployment: { sage }, random }) {
    await sleep(random.drawInteger(0, 500));
    await sage.setFaults({ isDown: true });
    await sleep(OUTAGE_MS);
    await sage.setFaults({});
  },
  /** No order can be read back until the newest ones have lost their idempotency keys. */
  async overwriteKeys({ deployment: { sage } }) {
    const table = 'SO_SalesOrderHeader';
    await sage.setFaults({ droppedReplies: CREATE_OPERATIONS, failingTables: [table] });
    await sleep(OUTAGE_MS);
    const newestOrders = (await findSimulatedRows(sage, table)).slice(-2);
    const edits = newestOrders.map(({ SalesOrderNo = '' }) => ({ SalesOrderNo, Comment: 'Rush' }));
    await sage.upsertRows(table, edits);
    await sage.setFaults({});
  },
};

/** What the office does in the ERP while devices sync. */
export const ERP_EDITS: Record<string, Injection> = {
  changeItemPrice({ deployment, random }) {
    const ItemCode = random.drawElement(VOLATILE_ITEM_CODES);
    const StandardUnitPrice = `${random.drawInteger(30, 60)}.95`;
    return deployment.sage.upsertRows('CI_Item', [{ ItemCode, StandardUnitPrice }]);
  },
  async deletePriceRule({ deployment: { sage }, random }) {
    for (const rule of random.drawSample(await sage.findRows('IM_PriceCode', {}), 1)) {
      const { PriceCodeRecord = '', PriceCode = '', ItemCode = '' } = rule;
      const query = new URLSearchParams({ PriceCodeRecord, PriceCode, ItemCode });
      await sage.sendRequest('DELETE', `tables/IM_PriceCode?${query}`);
    }
  },
  addPriceRule({ deployment, random }) {
    const ItemCode = random.drawElement(VOLATILE_ITEM_CODES);
    const tier = { BreakQuantity1: '99999999', DiscountMarkup1: `${random.drawInteger(1, 20)}` };
    const rule = { PriceCodeRecord: '1', ItemCode, PricingMethod: 'D', ...tier };
    return deployment.sage.upsertRows('IM_PriceCode', [rule]);
  },
  deactivateItem: (environment) => updateRandomRow(environment, 'CI_Item', { InactiveItem: 'Y' }),
  moveCustomer: (environment) =>
    updateRandomRow(environment, 'AR_Customer', {
      SalespersonDivisionNo: '01',
      SalespersonNo: environment.random.drawElement(['0100', '0200']),
    }),
  async completeOrders({ deployment: { sage }, random }) {
    const orders = await findSimulatedRows(sage, 'SO_SalesOrderHeader', { OrderType: 'S' });
    for (const { SalesOrderNo } of orders.filter(() => random.drawBoolean(70))) {
      await sage.sendRequest('POST', `orders/${SalesOrderNo}/complete`);
    }
  },
  async postInvoices({ deployment: { sage }, random }) {
    const invoices = await findSimulatedRows(sage, 'SO_InvoiceHeader');
    for (const { InvoiceNo } of invoices.filter(() => random.drawBoolean(70))) {
      await sage.sendRequest('POST', `invoices/${InvoiceNo}/post`);
    }
  },
};
