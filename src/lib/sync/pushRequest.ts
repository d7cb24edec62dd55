import type { ApiClient } from '@/lib/api/client';
import { AppError } from '@/lib/api/errors';
import { pushChanges, type PushRequest, type SubmissionRow } from '@/lib/api/generated';

export const MAX_RECORD_COUNT = 100;

/** At three bytes a character, this stays under the server's limit of 5 MB a request. */
const MAX_BATCH_CHARACTER_COUNT = 1_000_000;

/** Returns the first of `records` that fit into one request, and always at least one. */
export function takeBatch<Pushed>(records: Pushed[]): Pushed[] {
  let characterCount = 0;
  return records.filter((record, index) => {
    characterCount += JSON.stringify(record).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTER_COUNT;
  });
}

function createMissingResultError(): AppError {
  return new AppError('server_unreachable', 'The response to /sync/push lacks a result.');
}

/** Returns one result for each customer and then each transaction of `changes`. */
export async function sendPush(
  client: ApiClient,
  changes: Partial<PushRequest>,
): Promise<SubmissionRow[]> {
  const body = { customers: [], transactions: [], hotlistChanges: [], ...changes };
  const { results } = (await pushChanges({ client, body })).data;
  if (!Array.isArray(results)) throw createMissingResultError();
  return [...body.customers, ...body.transactions].map(({ localId, version }, index) => {
    const result = results[index];
    if (!result) throw createMissingResultError();
    // The result of a record that the server could not parse names no record.
    return result.id ? result : { ...result, id: localId, version };
  });
}
