import { checkBookings } from './checkBookings';
import { checkMirror } from './checkMirror';
import type { Deployment } from './Deployment';
import { httpAdapter } from './Device';
import { drainQueues, listUnansweredRecords } from './drainQueues';
import { type Actor, enterTransaction } from './entryActions';
import { createFaultyNetwork } from './faultyNetwork';
import { followUpCustomers, followUpPriceChanges, followUpTransaction } from './followUpActions';
import { ERP_EDITS, FAULTS } from './injections';
import { Ledger } from './Ledger';
import { Office } from './Office';
import {
  type Environment,
  expireAttempts,
  ignoreRefusal,
  resolvePayments,
  resolveSubmissions,
} from './officeActions';
import { Random } from './Random';
import { ACCESS_PROFILES } from './users';

export interface SimulationOptions {
  seed: string;
  deviceCount: number;
  transactionCount: number;
  /** How many transactions each device enters between two syncs. */
  transactionsPerRound: number;
  refreshIntervalSeconds: number;
  /** No round starts after this time, even when `transactionCount` is not reached. */
  timeoutMs: number;
}

const KILL_PERCENT = 20;
const UNLIMITED_CREDIT_PERCENT = 90;

async function runUserSession(actor: Actor, transactionCount: number): Promise<void> {
  const { device, random } = actor;
  // Unanswered records count against the round, so that a slow machine builds no endless backlog.
  const unansweredCount = (await listUnansweredRecords(device)).length;
  const entryCount = Math.min(transactionCount, 2 * transactionCount - unansweredCount);
  for (let index = 0; index < entryCount; index++) {
    await enterTransaction(actor);
    if (random.drawBoolean(30)) await followUpTransaction(actor);
  }
  await followUpCustomers(actor);
  await followUpPriceChanges(actor);
  if (random.drawBoolean(KILL_PERCENT)) {
    device.statementCountUntilKill = random.drawInteger(0, 40 + 4 * transactionCount);
  }
  // The user goes on working during the sync.
  const scope = random.drawElement(['all', 'transactions'] as const);
  const [sync, followUp] = await Promise.allSettled([
    device.runSync({ scope }),
    followUpTransaction(actor),
  ]);
  device.statementCountUntilKill = Infinity;
  if (device.isKilled) {
    actor.ledger.countEvent('killApp');
    return device.launch();
  }
  if (followUp.status === 'rejected') throw followUp.reason;
  if (sync.status === 'fulfilled' && sync.value.error) ignoreRefusal(sync.value.error);
}

/** The faults take turns, so that even a short run has each of them. */
async function applyInjections(environment: Environment, roundIndex: number): Promise<void> {
  const faults = Object.entries(FAULTS);
  const injections = [
    ...faults.filter((_, index) => index === roundIndex % faults.length),
    ...environment.random.drawSample(Object.entries(ERP_EDITS), 2),
  ];
  for (const [name, applyInjection] of injections) {
    await applyInjection(environment);
    environment.ledger.countEvent(name);
  }
}

/** Runs the devices, the injections and the administrator at the same time. */
async function runRound(
  environment: Environment,
  actors: Actor[],
  roundIndex: number,
  transactionCount: number,
): Promise<void> {
  await Promise.all([
    ...actors.map((actor) => runUserSession(actor, transactionCount)),
    applyInjections(environment, roundIndex),
    resolveSubmissions(environment, ['hold', 'failed', 'review']).catch(ignoreRefusal),
  ]);
  await environment.deployment.sage.setFaults({});
  await expireAttempts(environment);
  await resolvePayments(environment).catch(ignoreRefusal);
}

/** Without this, nearly every transaction of a long run would end on hold. */
async function removeCreditLimits({ deployment: { sage }, random }: Environment): Promise<void> {
  const rows = (await sage.findRows('AR_Customer', {})).filter(
    ({ CustomerNo }) => CustomerNo !== 'DOCK' && random.drawBoolean(UNLIMITED_CREDIT_PERCENT),
  );
  await sage.upsertRows(
    'AR_Customer',
    rows.map((row) => ({ ...row, CreditLimit: '0' })),
  );
}

/** The seed fixes each actor's choices. Real processes decide how they interleave. */
export async function runSimulation(deployment: Deployment, options: SimulationOptions) {
  const { seed, deviceCount, transactionCount, transactionsPerRound, timeoutMs } = options;
  const ledger = new Ledger();
  const office = await Office.setUp(deployment, options.refreshIntervalSeconds);
  const environment = { deployment, office, ledger, random: new Random(seed) };
  await removeCreditLimits(environment);
  await office.runFullScan();

  const lateRequests: Promise<unknown>[] = [];
  const actors: Actor[] = [];
  for (let index = 0; index < deviceCount; index++) {
    const access = ACCESS_PROFILES[index % ACCESS_PROFILES.length];
    const device = await office.addDevice(`user${index}`, access);
    const networkRandom = new Random(`${seed} network ${index}`);
    device.network = createFaultyNetwork(networkRandom, ledger, lateRequests);
    actors.push({ device, ledger, random: new Random(`${seed} user ${index}`) });
  }
  const deadline = Date.now() + timeoutMs;
  for (let roundIndex = 0; ledger.transactions.size < transactionCount; roundIndex++) {
    if (Date.now() > deadline) break;
    await runRound(environment, actors, roundIndex, transactionsPerRound);
  }

  const devices = actors.map((actor) => actor.device);
  for (const device of devices) device.network = httpAdapter;
  await Promise.all(lateRequests);
  await drainQueues(environment, devices);
  for (const actor of actors) await followUpPriceChanges(actor);
  await drainQueues(environment, devices);
  await office.runFullScan();
  for (const worker of deployment.workers) await worker.kill();
  for (const device of devices) await device.syncAll();

  const { outcomeCounts, violations } = await checkBookings(ledger, deployment.sage);
  violations.push(...(await checkMirror(deployment, devices)), ...deployment.listTracebacks());
  return {
    transactionCount: ledger.transactions.size,
    eventCounts: ledger.eventCounts,
    outcomeCounts,
    violations,
  };
}
