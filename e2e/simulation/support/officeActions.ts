import { toAppError } from '@/lib/api/errors';
import {
  type AdminSubmission,
  listUnresolvedPayments,
  resolvePayment,
  type SubmissionResolution,
} from '@/lib/api/generated';

import type { Deployment } from './Deployment';
import { findDocumentNumbers } from './erpDocuments';
import type { Ledger } from './Ledger';
import type { Office } from './Office';
import type { Random } from './Random';

export interface Environment {
  deployment: Deployment;
  office: Office;
  random: Random;
  ledger: Ledger;
}

const RESOLUTIONS_PER_VISIT = 6;

/** The server refuses an action on a record that changed, and it can be restarting. */
export function ignoreRefusal(error: unknown): void {
  if (['unexpected', 'internal_error'].includes(toAppError(error).code)) throw error;
}

/** In a review, the administrator looks for the PO number or the customer's name in the ERP. */
async function chooseResolution(
  { deployment: { sage }, random, ledger }: Environment,
  submission: AdminSubmission,
): Promise<Omit<SubmissionResolution, 'version'>> {
  if (submission.state !== 'review') return { action: random.drawElement(submission.actions) };
  if (submission.kind === 'customer') return { action: 'retry' };
  const [erpNumber] = await findDocumentNumbers(sage, ledger.getEntry(submission.id).po);
  return erpNumber ? { action: 'link', erpNumber } : { action: 'createNew' };
}

export async function resolveSubmissions(
  environment: Environment,
  states: AdminSubmission['state'][],
): Promise<void> {
  const { office, random, ledger } = environment;
  const submissions = (await office.listSubmissions()).filter(({ state }) =>
    states.includes(state),
  );
  for (const submission of random.drawSample(submissions, RESOLUTIONS_PER_VISIT)) {
    const resolution = await chooseResolution(environment, submission);
    await office
      .resolveSubmission(submission, resolution)
      .then(() => ledger.countEvent(`office.${resolution.action}`), ignoreRefusal);
  }
}

/** Resolves each card payment whose result is unknown from the gateway's own log. */
export async function resolvePayments({ deployment, office, ledger }: Environment): Promise<void> {
  const { client } = office;
  const payments = (await listUnresolvedPayments({ client })).data;
  for (const { id, amount } of payments.filter(({ status }) => status === 'pending')) {
    const approvalColumns = { Amount: amount, ApprovalIndicator: 'A' };
    const [approval] = await deployment.sage.findRows('CardAuthorization', approvalColumns);
    const body = {
      outcome: approval ? 'approved' : 'notCharged',
      authorizationNumber: approval?.CreditCardAuthorizationNo,
      gatewayTransactionId: approval?.CreditCardTransactionID,
    } as const;
    await resolvePayment({ client, path: { payment_id: id }, body });
    ledger.countEvent('office.resolvePayment');
  }
}

/** Ends the minutes for which the server waits before it reports an outcome as unknown. */
export async function expireAttempts({ deployment }: Environment): Promise<void> {
  await deployment.queryRows(`
    UPDATE submissions SET attempted_at = now() - interval '1 hour', retry_at = now()
    WHERE state = 'queued' AND error_code = 'outcome_unknown' AND attempted_at IS NOT NULL
    RETURNING id`);
  await deployment.queryRows(`
    UPDATE card_payments SET created_at = now() - interval '1 hour'
    WHERE status = 'pending' AND created_at < now() - interval '20 seconds' RETURNING id`);
}
