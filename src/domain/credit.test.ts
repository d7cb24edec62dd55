import cases from '../../testdata/credit.json';
import { checkCredit } from './credit';

const EMPTY_ACCOUNT = {
  creditLimit: '0',
  isOnCreditHold: false,
  balance: '0',
  documents: [],
  transactions: [],
};

test.each(cases)(
  '$name',
  ({ creditLimit, balance, documents, transactions, type, total, expected }) => {
    const account = {
      ...EMPTY_ACCOUNT,
      creditLimit,
      balance,
      transactions,
      documents: documents.map((document) => ({
        ...document,
        balance: document.total,
        orderNumber: null,
      })),
    };

    expect(checkCredit(account, type, total)).toMatchObject(expected);
  },
);

test('fails for a customer on credit hold, whatever the limit', () => {
  expect(checkCredit({ ...EMPTY_ACCOUNT, isOnCreditHold: true }, 'order', '1.00').isApproved).toBe(
    false,
  );
});

test('leaves out an unposted invoice that bills an order', () => {
  const invoice = {
    kind: 'invoice',
    status: 'unposted',
    balance: '250.00',
    orderNumber: '0001001',
  };

  expect(checkCredit({ ...EMPTY_ACCOUNT, documents: [invoice] }, 'order', '50.00').exposure).toBe(
    '50.00',
  );
});
