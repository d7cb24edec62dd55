import { listActions } from './transactionStates';

test.each([
  ['a draft', { state: 'draft' }, ['edit', 'delete']],
  ['an unsent queued record', { state: 'queued' }, ['edit', 'delete']],
  ['a queued record without an answer', { state: 'queued', sentVersion: 1 }, []],
  ['a hold on the device', { state: 'hold' }, ['release', 'askOffice', 'edit', 'delete']],
  ['a hold on the server', { state: 'hold', sentVersion: 1 }, ['release', 'edit', 'delete']],
  ['a rejection', { state: 'failed', sentVersion: 1 }, ['edit', 'retry', 'delete']],
  [
    'a price change',
    { state: 'failed', errorCode: 'price_changed' },
    ['acceptPrices', 'edit', 'delete'],
  ],
  ['a synced record', { state: 'synced', sentVersion: 1 }, []],
] as const)('lists the actions of %s', (_name, fields, expectedActions) => {
  const record = { version: 1, sentVersion: 0, isCancelled: false, errorCode: null, ...fields };

  expect(listActions(record)).toEqual(expectedActions);
});
