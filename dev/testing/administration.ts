import type {
  AdminLookups,
  AdminSubmission,
  AdminSubmissionPage,
  ErpConnectionReport,
  ManagedUserDetail,
  UserRow,
} from '@/lib/api/generated';

import type { ApiResponse } from '../api/routes';
import { buildCompanySettings, buildSubmission, buildUser } from './factories';
import { renderConnectedApp } from './renderConnectedApp';
import { startTestApi } from './sync';
import { pressButtons } from './userActions';

const ADMIN = buildUser({ id: 'admin-1', userName: 'admin', name: 'Morgan', role: 'admin' });

const LOOKUPS: AdminLookups = {
  salespeople: [{ id: '01-0100', name: 'Dana Reyes' }],
  taxSchedules: [],
  paymentTerms: [],
  defaultPermissions: {
    rep: ['create_order', 'create_quote', 'view_orders'],
    portal: ['create_order', 'view_orders'],
    admin: ['create_order', 'create_quote', 'view_orders', 'override_credit'],
  },
};

export const ERP_REPORT: ErpConnectionReport = {
  connection: {
    companyCode: 'HSC',
    webServicesUrl: 'https://sage.example/MasService.svc',
    sdataUrl: 'https://sage.example',
    tableReader: 'sdata',
    userName: 'orderlane',
    idempotencyKeyField: 'Comment',
    refreshIntervalSeconds: 60,
    fullScanIntervalMinutes: 60,
    historyMonths: 13,
  },
  mirror: {
    state: 'ok',
    isScanPending: false,
    lastRefreshAt: '2027-03-12T17:00:00Z',
    lastFullScanAt: '2027-03-12T17:00:00Z',
    errorCode: null,
    errorText: null,
    warnings: [],
  },
};

function buildManagedUser(user: UserRow): ManagedUserDetail {
  return { ...user, customerScope: 'all', isDisabled: false, allowedCustomers: [] };
}

export function buildSubmissionPage(...overrides: Partial<AdminSubmission>[]): AdminSubmissionPage {
  const submissions = overrides.map((fields): AdminSubmission => ({
    ...buildSubmission({ id: 'order-1', state: 'failed' }),
    userName: 'Dana Reyes',
    customerName: 'Bayview Café',
    type: 'order',
    total: '48.00',
    reservedNumber: null,
    signatureId: null,
    createdAt: '2027-03-12T17:00:00Z',
    actions: [],
    ...fields,
  }));
  const count = (state: string) => submissions.filter((row) => row.state === state).length;
  const counts = {
    queued: 0,
    hold: count('hold'),
    failed: count('failed'),
    review: count('review'),
  };
  return { submissions, counts, nextOffset: null };
}

export function buildResponse(body: unknown): ApiResponse {
  return { status: 200, body };
}

/** Renders the app online. `responses`, by method and path, can be changed during the test. */
export async function renderWithResponses(
  overrides: Record<string, ApiResponse> = {},
  options: Parameters<typeof renderConnectedApp>[1] = {},
) {
  const responses: Record<string, ApiResponse> = {
    'GET /admin/erp-connection': buildResponse(ERP_REPORT),
    'GET /admin/company': buildResponse(buildCompanySettings()),
    'GET /admin/lookups': buildResponse(LOOKUPS),
    'GET /admin/users': buildResponse([ADMIN, buildUser()].map(buildManagedUser)),
    'GET /admin/users/user-1': buildResponse(buildManagedUser(buildUser())),
    'GET /admin/sessions': buildResponse([]),
    'GET /admin/submissions': buildResponse(buildSubmissionPage()),
    'GET /admin/payments': buildResponse([]),
    ...overrides,
  };
  const sentBodies: Record<string, unknown> = {};
  const api = await startTestApi([]);
  api.intercept = ({ method, url, body }, handle) => {
    const route = `${method} ${url.pathname}`;
    if (method !== 'GET') sentBodies[route] = JSON.parse(body.toString() || 'null');
    return responses[route] ?? handle();
  };
  const app = await renderConnectedApp(api, { user: ADMIN, ...options });
  return { ...app, responses, sentBodies };
}

export function openAdministration(...rowNames: (string | RegExp)[]): Promise<void> {
  return pressButtons('Open settings', /^Administration/, ...rowNames);
}
