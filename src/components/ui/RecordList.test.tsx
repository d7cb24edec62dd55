import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { ListQuery } from '@/hooks/useLocalQuery';
import '@/locales';

import { RecordList } from './RecordList';
import { Text } from './Text';

function buildList(query: Partial<ListQuery<string>>, emptyStateId = 'noData') {
  return (
    <RecordList
      query={{ rows: [], error: null, refetch: jest.fn(), ...query }}
      getKey={(row) => row}
      renderRow={(row) => <Text>{row}</Text>}
      emptyState={<Text testID={emptyStateId} />}
    />
  );
}

// FlashList sets state from an animation frame after its first layout.
beforeEach(() => jest.useFakeTimers());

test('cached empty rows show the loading state while they reload', () => {
  render(buildList({ isFetching: true }));

  expect(screen.getByRole('progressbar')).toBeVisible();
});

test('clearing a search without matches does not flash the no-data state', () => {
  render(buildList({ isFetching: false }, 'noMatches'));

  screen.rerender(buildList({ isFetching: true }, 'noData'));

  expect(screen.getByTestId('noMatches')).toBeVisible();
});

test.each([
  ['a new search', 'vanilla', 1],
  ['a reload', 'syrup', 0],
])('after %s with key "%s" the list scrolls to its top %i times', (_event, keyHash, count) => {
  render(buildList({ rows: ['Hazelnut Syrup'], keyHash: 'syrup' }));
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  screen.rerender(buildList({ rows: ['Vanilla Syrup'], keyHash }));

  expect(scrollTo).toHaveBeenCalledTimes(count);
});
