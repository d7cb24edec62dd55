import type {
  PullResponse,
  PushedCustomer,
  PushedTransaction,
  PushRequest,
  SubmissionRow,
} from '@/lib/api/generated';

export type CannedPage = Partial<
  Omit<PullResponse, 'cursor' | 'hasMore' | 'remainingCount' | 'fieldNames' | 'compactChanges'>
>;
export type PushedRecord = PushedCustomer | PushedTransaction;

/** What the in-memory API serves and what it has received. Tests read and change it directly. */
export interface ApiState {
  /** A cursor is an index into this list, so a page that is appended is a later change. */
  pages: CannedPage[];
  /** Overrides the answer to a new version of a record, which is otherwise `synced`. */
  answerRecord: (record: PushedRecord) => Partial<SubmissionRow>;
  pushes: PushRequest[];
  /** The stored answer to each record, by its `localId`. */
  submissions: Map<string, SubmissionRow>;
  /** The multipart body of each uploaded signature, by its id. */
  signatureUploads: Map<string, Buffer>;
  revision: number;
}

export function createApiState(pages: CannedPage[]): ApiState {
  return {
    pages,
    answerRecord: () => ({}),
    pushes: [],
    submissions: new Map(),
    signatureUploads: new Map(),
    revision: 0,
  };
}

export function countRowsFrom({ pages }: ApiState, pageIndex: number): number {
  return pages.slice(pageIndex).flatMap(({ changes = {} }) => Object.values(changes).flat()).length;
}
