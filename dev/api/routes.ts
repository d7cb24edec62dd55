import Big from 'big.js';

import { sumDecimals } from '@/domain/decimals';
import type {
  CardPaymentRequestWritable,
  CardPaymentRow,
  CardToken,
  ErrorBody,
  ErrorCode,
  LoginRequestWritable,
  LoginResponse,
  PulledChanges,
  PullResponse,
  PushRequest,
  PushResponse,
  Recalculation,
  SubmissionRow,
  TransactionContent,
  UserRow,
} from '@/lib/api/generated';

import logins from '../logins.json';
import { buildSubmission, buildUser } from '../testing/factories';
import { type ApiState, countRowsFrom, type PushedRecord } from './state';

export interface ApiRequest {
  method: string;
  url: URL;
  token: string | undefined;
  body: Buffer;
}

export interface ApiResponse {
  status: number;
  body: unknown;
}

export const TOKEN = 'test-token';

const FIRST_ERP_NUMBER = 1184;

const USERS: Record<string, UserRow> = {
  rep: buildUser(),
  portal: buildUser({
    id: 'user-2',
    userName: 'luis',
    name: 'Luis Ortega',
    role: 'portal',
    allowedCustomerIds: ['01-BAYVIEW'],
    permissions: ['create_order', 'view_orders'],
  }),
  admin: buildUser({
    id: 'user-3',
    userName: 'admin',
    name: 'Administrator',
    role: 'admin',
    permissions: [...buildUser().permissions, 'override_credit'],
  }),
};

export function buildErrorResponse(status: number, code: ErrorCode): ApiResponse {
  return { status, body: { code, message: code, params: {} } satisfies ErrorBody };
}

function createSession({ userName, password }: LoginRequestWritable): ApiResponse {
  const login = logins.find((entry) => entry.userName === userName && entry.password === password);
  const user = login && USERS[login.role];
  if (!user) return buildErrorResponse(401, 'wrong_credentials');
  return { status: 200, body: { token: TOKEN, user } satisfies LoginResponse };
}

function compactRows(changes: PulledChanges = {}) {
  const tables: [string, object[]][] = Object.entries(changes);
  const fieldNames: PullResponse['fieldNames'] = {};
  const compactChanges: PullResponse['compactChanges'] = {};
  for (const [name, rows] of tables) {
    const names = Object.keys(rows[0] ?? {});
    fieldNames[name] = names;
    compactChanges[name] = rows.map((row) => names.map((field) => Reflect.get(row, field)));
  }
  return { changes: {}, fieldNames, compactChanges };
}

/** Answers in the compact form, which the app asks for. */
function pullChanges(state: ApiState, since: string | null): PullResponse {
  const pageIndex = Number(since ?? 0);
  const nextIndex = Math.min(pageIndex + 1, state.pages.length);
  return {
    deletions: [],
    startedResets: [],
    finishedResets: [],
    pendingCount: 0,
    documentsRevision: state.revision,
    erpRefreshedAt: '2027-03-12T17:00:00Z',
    ...state.pages[pageIndex],
    ...compactRows(state.pages[pageIndex]?.changes),
    cursor: String(nextIndex),
    hasMore: nextIndex < state.pages.length,
    remainingCount: countRowsFrom(state, nextIndex),
  };
}

function storeRecord(state: ApiState, record: PushedRecord): SubmissionRow {
  const stored = state.submissions.get(record.localId);
  if (stored?.version === record.version) return stored;
  const number = String(FIRST_ERP_NUMBER + state.revision++).padStart(7, '0');
  const fields: Partial<SubmissionRow> =
    'lines' in record
      ? { customerId: record.customerId, erpNumber: number, bookedTotal: record.total }
      : { kind: 'customer', customerId: `01-${number}`, erpNumber: `01-${number}` };
  const submission = buildSubmission({
    ...fields,
    id: record.localId,
    version: record.version,
    revision: state.revision,
    state: record.isCancelled ? 'cancelled' : 'synced',
    ...state.answerRecord(record),
  });
  if (submission.state !== 'synced') submission.erpNumber = submission.bookedTotal = null;
  state.submissions.set(record.localId, submission);
  return submission;
}

function pushChanges(state: ApiState, push: PushRequest): PushResponse {
  state.pushes.push(push);
  const records = [...push.customers, ...push.transactions];
  return { results: records.map((record) => storeRecord(state, record)) };
}

/** Echoes the requested prices, with no tax, discount or freight. */
function recalculateTransaction({ lines }: TransactionContent): Recalculation {
  const total = sumDecimals(
    lines.map((line) => new Big(line.qty).times(line.unitPrice).toFixed(2)),
  ).toFixed(2);
  return {
    unitPrices: lines.map((line) => line.unitPrice),
    totals: { subtotal: total, discount: '0.00', tax: '0.00', freight: '0.00', total },
  };
}

function chargeCard(payment: CardPaymentRequestWritable): CardPaymentRow {
  return {
    id: payment.idempotencyKey,
    transactionLocalId: payment.transaction.localId,
    amount: payment.amount,
    status: 'approved',
    lastFourDigits: '1111',
    message: '',
  };
}

function uploadSignature(state: ApiState, { url, body }: ApiRequest) {
  const id = url.pathname.replace('/signatures/', '');
  state.signatureUploads.set(id, body);
  return { id };
}

export function handleRequest(state: ApiState, request: ApiRequest): ApiResponse {
  const { method, url, token } = request;
  const route = `${method} ${url.pathname.replace(/^(\/signatures)\/.*/, '$1')}`;
  const parseBody = () => JSON.parse(request.body.toString());
  if (route === 'POST /auth/login') return createSession(parseBody());
  if (token !== TOKEN) return buildErrorResponse(401, 'session_expired');

  const handlers: Record<string, () => object> = {
    'GET /sync/pull': () => pullChanges(state, url.searchParams.get('since')),
    'POST /sync/push': () => pushChanges(state, parseBody()),
    'POST /transactions/recalc': () => recalculateTransaction(parseBody()),
    'POST /payments/card-tokens': (): CardToken => ({
      token: 'card-token',
      lastFourDigits: '1111',
    }),
    'POST /payments/card': () => chargeCard(parseBody()),
    'PUT /signatures': () => uploadSignature(state, request),
  };
  const handler = handlers[route];
  return handler ? { status: 200, body: handler() } : buildErrorResponse(404, 'not_found');
}
