import { listSentResults } from '@/lib/describeSync';
import { countPulledRows, type SyncReport } from '@/lib/sync/report';
import { STORED_TABLE_NAMES, type StoredTableName } from '@/lib/sync/tables';

export type StepName = 'sent' | 'customers' | 'items' | 'documents';
export type StepState = 'waiting' | 'running' | 'done' | 'stopped';

export interface Step {
  name: StepName;
  state: StepState;
  count: number;
}

const ITEMS_INDEX = STORED_TABLE_NAMES.indexOf('items');
const DOCUMENTS_INDEX = STORED_TABLE_NAMES.indexOf('purchaseHistory');

/** Every table is in one group, in the order in which the server sends them. */
const TABLE_GROUPS: { name: StepName; tableNames: StoredTableName[] }[] = [
  { name: 'customers', tableNames: STORED_TABLE_NAMES.slice(0, ITEMS_INDEX) },
  { name: 'items', tableNames: STORED_TABLE_NAMES.slice(ITEMS_INDEX, DOCUMENTS_INDEX) },
  { name: 'documents', tableNames: STORED_TABLE_NAMES.slice(DOCUMENTS_INDEX) },
];

/** The share of the progress bar that is full when the push has ended. */
const PUSH_FRACTION = 0.1;

export function listSteps(report: SyncReport): Step[] {
  const groups = report.scope === 'all' ? TABLE_GROUPS : TABLE_GROUPS.slice(-1);
  const steps = [
    { name: 'sent' as const, count: listSentResults(report).length },
    ...groups.map(({ name, tableNames }) => ({ name, count: countPulledRows(report, tableNames) })),
  ];
  const currentIndex = {
    push: 0,
    pull: Math.max(
      1,
      steps.findLastIndex((step) => step.count > 0),
    ),
    finished: steps.length,
  }[report.phase];
  const currentState = report.error ? 'stopped' : 'running';
  return steps.map((step, index) => {
    if (index === currentIndex) return { ...step, state: currentState };
    return { ...step, state: index < currentIndex ? 'done' : 'waiting' };
  });
}

export function getProgressFraction(report: SyncReport): number {
  if (report.phase === 'push') return PUSH_FRACTION / 2;
  const pulledCount = countPulledRows(report);
  const pulledFraction = pulledCount > 0 ? pulledCount / (pulledCount + report.remainingCount) : 0;
  return PUSH_FRACTION + (1 - PUSH_FRACTION) * pulledFraction;
}
