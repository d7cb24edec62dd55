import { requireDraft } from '@dev/testing/editor';
import { buildDraft, buildLine, SIGNATURE } from '@dev/testing/factories';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { Draft } from '@/domain/draft';

import {
  clearDraft,
  getDraft,
  replaceDraftCustomerId,
  restoreDraft,
  setDraftContent,
  updateDraft,
  useDraftStore,
} from './draft';

async function openDraft(overrides: Partial<Draft> = {}) {
  await restoreDraft('dana');
  setDraftContent({ draft: buildDraft(overrides) });
}

test('a change survives a restart', async () => {
  await openDraft();
  updateDraft({ lines: [buildLine({ qty: '5' })] });

  await restoreDraft('dana');

  expect(requireDraft().lines).toMatchObject([{ qty: '5' }]);
});

test('another account does not see the draft', async () => {
  await openDraft();

  await restoreDraft('luis');

  expect(getDraft()).toBeNull();
});

test('a cleared draft is not restored', async () => {
  await openDraft();
  clearDraft();

  await restoreDraft('dana');

  expect(getDraft()).toBeNull();
});

test.each(['{"draft":', '{"draft":{"localId":1},"notices":[]}'])(
  'the invalid stored value %s is not restored',
  async (json) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await AsyncStorage.setItem('draft-dana', json);

    await restoreDraft('dana');

    expect(getDraft()).toBeNull();
  },
);

test('a failed autosave is reported', async () => {
  await openDraft();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

  updateDraft({ po: '7741' });

  await waitFor(() => expect(useDraftStore.getState().hasAutosaveFailed).toBe(true));
});

test.each<Partial<Draft>>([
  { lines: [] },
  { discountPct: '5' },
  { freight: '10' },
  { type: 'quote' },
  { customerId: '01-DOCK' },
  { shipToCode: 'PIER' },
])('the change %j clears the signature', async (changes) => {
  await openDraft({ signature: SIGNATURE });

  updateDraft(changes);

  expect(requireDraft().signature).toBeNull();
});

test('a new PO number keeps the signature', async () => {
  await openDraft({ signature: SIGNATURE });

  updateDraft({ po: '7741' });

  expect(requireDraft().signature).toEqual(SIGNATURE);
});

test("a pending customer's ERP id replaces its local id and keeps the signature", async () => {
  await openDraft({ customerId: 'local-1', signature: SIGNATURE });

  replaceDraftCustomerId('local-1', '01-NEW');

  expect(requireDraft()).toMatchObject({ customerId: '01-NEW', signature: SIGNATURE });
});

test("a signed draft of 2,000 repriced lines fits the 2 MB row of Android's AsyncStorage", async () => {
  const item = { itemCode: 'C'.repeat(30), description: 'ñ'.repeat(30) };
  const acceptedPrice = { devicePrice: '1000.0000', erpPrice: '1001.0000' };
  const line = buildLine({ ...item, acceptedPrice, id: buildDraft().localId });
  const notice = { ...item, kind: 'price', oldPrice: '1000.0000', newPrice: '1001.0000' } as const;
  const pngBase64 = Buffer.alloc(512 * 1024).toString('base64');
  await openDraft({
    lines: Array.from({ length: 2000 }, () => line),
    signature: { ...SIGNATURE, pngBase64 },
  });

  setDraftContent({ notices: Array.from({ length: 2000 }, () => notice) });

  const json = await AsyncStorage.getItem('draft-dana');
  expect(Buffer.byteLength(json ?? '')).toBeGreaterThan(1024 * 1024);
  expect(Buffer.byteLength(json ?? '')).toBeLessThan(2 * 1024 * 1024);
});

test('an invalid stored draft is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await AsyncStorage.setItem('draft-dana', '{"draft":');

  await restoreDraft('dana');

  expect(useDraftStore.getState().hasRestoreFailed).toBe(true);
});

test('an invalid stored notice does not cost the draft', async () => {
  const stored = { draft: buildDraft({ po: '7741' }), notices: [{ kind: 'unknown' }] };
  await AsyncStorage.setItem('draft-dana', JSON.stringify(stored));

  await restoreDraft('dana');

  expect(requireDraft().po).toBe('7741');
});
