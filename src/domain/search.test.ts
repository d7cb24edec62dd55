import cases from '../../testdata/search.json';
import { createSearchMatcher } from './search';

test.each(cases)('$query in $text: $expectedMatch', ({ query, text, expectedMatch }) => {
  expect(createSearchMatcher(query)(text)).toBe(expectedMatch);
});
