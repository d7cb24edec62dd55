import { buildMemo } from '@dev/testing/customerFactories';
import { renderCustomerList } from '@dev/testing/customerScreens';
import { pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

import type { MemoRow } from '@/lib/api/generated';
import { memos } from '@/lib/db/schema';
import { useMemoReminders } from '@/stores/memoReminders';
import { useSettings } from '@/stores/settings';

const DUE_MEMO = buildMemo({ autoDisplay: 'byDates', reminderStartDate: '2020-01-01' });

async function openCustomerWith(...rows: MemoRow[]) {
  await renderCustomerList({ seedDatabase: (database) => database.insert(memos).values(rows) });
  await pressButton(/Bayview Café/);
}

beforeEach(() => {
  useMemoReminders.setState({ date: '', dismissedKeys: [] });
  useSettings.setState({ showMemos: true });
});

test('a dismissed reminder stays closed for the rest of the day', async () => {
  await openCustomerWith(DUE_MEMO);
  await pressButton('Got it');

  await pressButton('Back');
  await pressButton(/Bayview Café/);

  expect(await screen.findByText('Use the side entrance.')).toBeOnTheScreen();
  expect(screen.queryByText('Reminder')).toBeNull();
});

test('a reminder dismissed on an earlier day opens again', async () => {
  await openCustomerWith(DUE_MEMO);
  await pressButton('Got it');

  act(() => void useMemoReminders.setState({ date: '2020-01-01' }));

  expect(await screen.findByText('Reminder')).toBeOnTheScreen();
});

test('an expired memo is left out', async () => {
  await openCustomerWith(
    buildMemo(),
    buildMemo({ id: 'memo-2', text: 'Closed in May.', expirationDate: '2020-05-31' }),
  );

  await screen.findByText('Use the side entrance.');
  expect(screen.queryByText('Closed in May.')).toBeNull();
});

test('the setting hides every memo', async () => {
  await openCustomerWith(DUE_MEMO);
  await screen.findByText('Reminder');

  act(() => void useSettings.setState({ showMemos: false }));

  expect(screen.queryByText('Use the side entrance.')).toBeNull();
});
