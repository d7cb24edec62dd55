import { buildMemo } from '@dev/testing/customerFactories';

import { isReminderDue } from './memos';

test.each([
  ['2027-03-09', false],
  ['2027-03-10', true],
  ['2027-03-12', true],
  ['2027-03-13', false],
])('on %s, a reminder from March 10 to 12 is due: %s', (today, expected) => {
  const memo = buildMemo({
    autoDisplay: 'byDates',
    reminderStartDate: '2027-03-10',
    reminderEndDate: '2027-03-12',
  });

  expect(isReminderDue(memo, today)).toBe(expected);
});

test.each([
  ['always', true],
  ['never', false],
] as const)('a memo displayed %s is due: %s', (autoDisplay, expected) => {
  expect(isReminderDue(buildMemo({ autoDisplay }), '2027-03-12')).toBe(expected);
});
