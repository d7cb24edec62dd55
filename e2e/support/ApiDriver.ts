import { randomUUID } from 'node:crypto';

import logins from '../../dev/logins.json';
import type {
  CardPaymentRequestWritable,
  CardToken,
  LoginResponse,
  PushedTransaction,
  PushResponse,
} from '../../src/lib/api/generated';

/** An order of Chai Concentrate, which costs 50.00 for every customer. */
export function buildOrder(customerId: string, qty = 1): PushedTransaction {
  const today = new Date().toISOString().slice(0, 10);
  return {
    localId: randomUUID(),
    version: 1,
    wasSentBefore: false,
    isCancelled: false,
    type: 'order',
    customerId,
    shipToCode: '',
    salespersonCode: '01-0100',
    warehouse: '000',
    orderDate: today,
    shipDate: today,
    po: '',
    comment: '',
    discountPct: '0',
    freight: '0',
    lines: [
      {
        itemCode: 'TEA-CHAI-6',
        description: '',
        qty: String(qty),
        unitPrice: '50.00',
        isPriceOverridden: false,
        discountable: true,
        dropShip: false,
        warehouse: '000',
      },
    ],
    total: String(qty * 50),
    overrideCredit: false,
    quoteNumber: null,
    payment: null,
    cardPayments: [],
    signatureId: null,
    confirmationEmail: null,
    language: 'en',
  };
}

/** Another user's device, which calls the API directly. */
export class ApiDriver {
  private token = '';

  private constructor(private readonly serverUrl: string) {}

  static async signIn(serverUrl: string, role: string, deviceName = 'iPhone'): Promise<ApiDriver> {
    const driver = new ApiDriver(serverUrl);
    const body = { ...logins.find((login) => login.role === role), deviceName };
    driver.token = (await driver.sendRequest<LoginResponse>('POST', '/auth/login', body)).token;
    return driver;
  }

  async sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  pushOrders(...transactions: PushedTransaction[]): Promise<PushResponse> {
    const body = { customers: [], transactions, hotlistChanges: [] };
    return this.sendRequest('POST', '/sync/push', body);
  }

  /** Uploads `image` as the signature that `transaction` names. */
  async uploadSignature(transaction: PushedTransaction, image: Blob): Promise<void> {
    const body = new FormData();
    body.append('signer', 'Luis Ortega');
    body.append('signedAt', new Date().toISOString());
    body.append('signedTotal', transaction.total);
    body.append('customerId', transaction.customerId);
    body.append('transactionLocalId', transaction.localId);
    body.append('image', image);
    const url = `${this.serverUrl}/signatures/${transaction.signatureId}`;
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await fetch(url, { method: 'PUT', headers, body });
    if (!response.ok) throw new Error(`PUT ${url} answered ${response.status}.`);
  }

  async chargeCard(transaction: PushedTransaction): Promise<void> {
    const card = { cardNumber: '4111111111111111', expiryMonth: 12, expiryYear: 2099 };
    const { token } = await this.sendRequest<CardToken>('POST', '/payments/card-tokens', card);
    await this.sendRequest('POST', '/payments/card', {
      idempotencyKey: randomUUID(),
      amount: transaction.total,
      cardToken: token,
      securityCode: '737',
      transaction,
    } satisfies CardPaymentRequestWritable);
  }
}
