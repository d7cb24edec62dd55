import type { Draft } from '@/domain/draft';
import type { UserRow } from '@/lib/api/generated';
import type { Database } from '@/lib/db/database';
import { createTaskQueue } from '@/lib/taskQueue';

import { getDraft } from '../draft';

export interface EditorContext {
  database: Database;
  user: UserRow;
}

const runInOrder = createTaskQueue();
let pendingTaskCount = 0;

/** Runs `task` after every earlier one, so that a slow price query never reorders edits. */
export function enqueueTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
  pendingTaskCount += 1;
  return runInOrder(task).finally(() => {
    pendingTaskCount -= 1;
  });
}

/** Applies an edit that needs no query: at once, unless an earlier task is still running. */
export function applyEdit(edit: (draft: Draft) => void): void {
  const localId = getDraft()?.localId;
  function runEdit() {
    const draft = getDraft();
    if (draft && draft.localId === localId) edit(draft);
  }
  if (pendingTaskCount === 0) runEdit();
  else void enqueueTask(runEdit);
}

/**
 * Queues an edit that needs a query. `apply` gets the draft as it is after `load`, since its text
 * fields can change meanwhile. Resolves with null when that draft is no longer open.
 */
export function enqueueEdit<Data, Result>(
  load: (draft: Draft) => Promise<Data>,
  apply: (draft: Draft, data: Data) => Result,
): Promise<Result | null> {
  return enqueueTask(async () => {
    const initialDraft = getDraft();
    if (!initialDraft) return null;
    const data = await load(initialDraft);
    const draft = getDraft();
    return draft?.localId === initialDraft.localId ? apply(draft, data) : null;
  });
}
