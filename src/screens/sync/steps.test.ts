import { createReport } from '@/lib/sync/report';

import { listSteps } from './steps';

test('the steps count every pulled row, as the total does', () => {
  const rowCounts = { warehouses: 1, customers: 2, memos: 4, documents: 8, hotlists: 16 };

  const steps = listSteps({ ...createReport('all'), rowCounts });

  expect(steps.map(({ count }) => count)).toEqual([0, 3, 4, 24]);
});
