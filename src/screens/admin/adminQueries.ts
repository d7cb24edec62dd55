import {
  getAdminLookups,
  getCompanySettings,
  getErpConnection,
  listSessions,
  listSubmissions,
  listUnresolvedPayments,
  listUsers,
} from '@/lib/api/generated';

import type { OpenState } from './submissions/submissionStates';
import { POLL_INTERVAL_MS, useAdminPages, useAdminQuery } from './useAdminData';

export function useErpReport() {
  return useAdminQuery(['erpConnection'], (client) => getErpConnection({ client }), {
    refetchInterval: ({ state }) => (state.data?.mirror.isScanPending ? POLL_INTERVAL_MS : false),
  });
}

export function useLookups() {
  return useAdminQuery(['lookups'], (client) => getAdminLookups({ client }));
}

export function useUsers() {
  return useAdminQuery(['users'], (client) => listUsers({ client }));
}

export function useDeviceSessions() {
  return useAdminQuery(['sessions'], (client) => listSessions({ client }));
}

export function useCompanySettings() {
  return useAdminQuery(['company'], (client) => getCompanySettings({ client }));
}

export function useUnresolvedPayments() {
  return useAdminQuery(['payments'], (client) => listUnresolvedPayments({ client }));
}

export function useSubmissionCounts() {
  return useAdminQuery(
    ['submissionCounts'],
    async (client) => ({ data: (await listSubmissions({ client })).data.counts }),
    { refetchInterval: ({ state }) => (state.data?.queued ? POLL_INTERVAL_MS : false) },
  );
}

/** An empty `state` selects every open state. */
export function useSubmissionPages(state: OpenState[]) {
  return useAdminPages(
    ['submissions', state],
    (client, offset) => listSubmissions({ client, query: { state, offset: offset ?? 0 } }),
    (page) => page.nextOffset,
    (pages) => pages.some((page) => page.counts.queued > 0),
  );
}
