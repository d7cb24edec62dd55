import { findRequiredAction, listActions } from './transactionStates';

const UNSENT_FIELDS = { version: 1, sentVersion: 0, isCancelled: false, errorCode: null };

test.each([
  ['a draft', { state: 'draft' }, ['edit', 'delete']],
  ['an unsent queued record', { state: 'queued' }, ['edit', 'delete']],
  ['a queued record without an answer', { state: 'queued', sentVersion: 1 }, []],
  ['a hold on the device', { state: 'hold' }, ['askOffice', 'release', 'edit', 'delete']],
  ['a hold on the server', { state: 'hold', sentVersion: 1 }, ['release', 'edit', 'delete']],
  ['a rejection', { state: 'failed', sentVersion: 1 }, ['edit', 'retry', 'delete']],
  [
    'a price change',
    { state: 'failed', errorCode: 'price_changed' },
    ['acceptPrices', 'edit', 'delete'],
  ],
  ['a synced record', { state: 'synced', sentVersion: 1 }, []],
] as const)('lists the actions of %s', (_name, fields, expectedActions) => {
  expect(listActions({ ...UNSENT_FIELDS, ...fields })).toEqual(expectedActions);
});

test.each([
  ['a draft', { state: 'draft' }, 'edit'],
  ['a queued record', { state: 'queued' }, null],
  ['a hold on the device', { state: 'hold' }, 'askOffice'],
  ['a hold on the server', { state: 'hold', sentVersion: 1 }, null],
  ['a cancellation by the office', { state: 'failed', errorCode: 'cancelled_by_office' }, null],
] as const)('finds the required action of %s', (_name, fields, expectedAction) => {
  expect(findRequiredAction({ ...UNSENT_FIELDS, ...fields })).toBe(expectedAction);
});
