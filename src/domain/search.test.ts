import cases from '../../testdata/search.json';
import { matchesSearch } from './search';

test.each(cases)('$query in $text: $expectedMatch', ({ query, text, expectedMatch }) => {
  expect(matchesSearch(query, text)).toBe(expectedMatch);
});
