import { expect, test } from './support/fixtures';
import { runSimulation } from './support/runSimulation';

const TIMEOUT_MS = 240_000;

test.use({ pushTimeoutSeconds: 2 });

test('no transaction is lost, doubled or mispriced under random faults', async ({ deployment }) => {
  test.setTimeout(3 * TIMEOUT_MS);

  const result = await runSimulation(deployment, {
    seed: process.env.SIMULATION_SEED ?? '1',
    deviceCount: 4,
    transactionCount: 160,
    transactionsPerRound: 4,
    refreshIntervalSeconds: 3,
    timeoutMs: TIMEOUT_MS,
  });

  expect(result.violations).toEqual([]);
  expect(result.outcomeCounts.synced).toBeGreaterThan(30);
  expect(result.outcomeCounts['conversion synced']).toBeGreaterThan(0);
});
