import { expect } from '@playwright/test';

import type {
  AdminSubmissionPage,
  CompanySettingsFields,
  CompanySettingsRow,
  ManagedUser,
  UserAccess,
} from '../../src/lib/api/generated';
import { ApiDriver } from './ApiDriver';

export async function changeRepAccess(serverUrl: string, changes: Partial<UserAccess>) {
  const admin = await ApiDriver.signIn(serverUrl, 'admin');
  const users = await admin.sendRequest<ManagedUser[]>('GET', '/admin/users');
  const rep = users.find((user) => user.userName === 'dana');
  await admin.sendRequest('PUT', `/admin/users/${rep?.id}`, { ...rep, ...changes });
}

export async function changeCompanySettings(
  serverUrl: string,
  changes: Partial<CompanySettingsFields>,
): Promise<void> {
  const admin = await ApiDriver.signIn(serverUrl, 'admin');
  const { id: _id, ...fields } = await admin.sendRequest<CompanySettingsRow>(
    'GET',
    '/admin/company',
  );
  await admin.sendRequest('PUT', '/admin/company', { ...fields, ...changes });
}

export async function cancelHeldSubmission(serverUrl: string): Promise<void> {
  const admin = await ApiDriver.signIn(serverUrl, 'admin');
  const page = await admin.sendRequest<AdminSubmissionPage>('GET', '/admin/submissions?state=hold');
  const [submission] = page.submissions;
  if (!submission) throw new Error('The server has no submission in the state hold.');
  await admin.sendRequest('POST', `/admin/submissions/${submission.id}/resolve`, {
    action: 'cancel',
    version: submission.version,
  });
}

/** Starts a full scan, and waits until a first pull contains `expectedText`. */
export async function refreshMirrorUntil(serverUrl: string, expectedText: string): Promise<void> {
  const admin = await ApiDriver.signIn(serverUrl, 'admin');
  await admin.sendRequest('POST', '/admin/erp-connection/refresh');
  await expect
    .poll(async () => JSON.stringify(await admin.sendRequest('GET', '/sync/pull')))
    .toContain(expectedText);
}
