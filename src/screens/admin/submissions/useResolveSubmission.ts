import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { showErrorToast } from '@/components/ui/errorToast';
import {
  type AdminSubmission,
  resolveSubmission,
  type SubmissionResolution,
} from '@/lib/api/generated';
import { requestConfirmation } from '@/stores/confirmation';

import { useAdminMutation } from '../useAdminData';

export type SubmissionAction = SubmissionResolution['action'];

interface Resolution extends Omit<SubmissionResolution, 'version'> {
  submission: AdminSubmission;
}

export function useResolutionMutation() {
  return useAdminMutation((client, { submission, ...resolution }: Resolution) =>
    resolveSubmission({
      client,
      path: { submission_id: submission.id },
      body: { ...resolution, version: submission.version },
    }),
  );
}

/** Returns the function that applies an action, after asking for each one that is final. */
export function useResolveSubmission() {
  const { t } = useTranslation();
  const { mutateAsync } = useResolutionMutation();

  function confirmAction(submission: AdminSubmission, action: 'release' | 'createNew' | 'cancel') {
    const key = action === 'cancel' && submission.state === 'review' ? 'cancelReview' : action;
    const names = { customer: submission.customerName, user: submission.userName };
    return requestConfirmation({
      title: t(`admin.submissions.confirmations.${action}.title`),
      message: t(`admin.submissions.confirmations.${key}.message`, names),
      confirmLabel: t(`admin.submissions.actions.${action}`),
      cancelLabel: t('admin.notNow'),
      isDestructive: action !== 'release',
    });
  }

  return async (submission: AdminSubmission, action: Exclude<SubmissionAction, 'link'>) => {
    if (action !== 'retry' && !(await confirmAction(submission, action))) return;
    await mutateAsync({ submission, action }).then(
      () => toast.success(t(`admin.submissions.${action === 'cancel' ? 'cancelled' : 'requeued'}`)),
      showErrorToast,
    );
  };
}
