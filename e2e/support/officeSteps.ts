import type {
  AdminSubmissionPage,
  CompanySettingsFields,
  CompanySettingsRow,
} from '../../src/lib/api/generated';
import type { ApiDriver } from './ApiDriver';

export async function updateCompany(
  admin: ApiDriver,
  changes: Partial<CompanySettingsFields>,
): Promise<void> {
  const { id: _id, ...fields } = await admin.sendRequest<CompanySettingsRow>(
    'GET',
    '/admin/company',
  );
  await admin.sendRequest('PUT', '/admin/company', { ...fields, ...changes });
}

export async function cancelHeldSubmission(admin: ApiDriver): Promise<void> {
  const page = await admin.sendRequest<AdminSubmissionPage>('GET', '/admin/submissions?state=hold');
  const [submission] = page.submissions;
  if (!submission) throw new Error('The server has no submission in the state hold.');
  await admin.sendRequest('POST', `/admin/submissions/${submission.id}/resolve`, {
    action: 'cancel',
    version: submission.version,
  });
}
