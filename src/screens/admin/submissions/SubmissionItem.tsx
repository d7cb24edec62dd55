import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import type { AdminSubmission } from '@/lib/api/generated';
import { describeErrorCode } from '@/lib/describeError';
import { joinDetails } from '@/lib/formatters';

import { ExplainedRow } from '../ExplainedRow';
import { SubmissionActions } from './SubmissionActions';
import { OPEN_STATES, STATE_APPEARANCES } from './submissionStates';
import type { SubmissionAction } from './useResolveSubmission';

/** For these, the translated text is too general for the office to act on. */
const CODES_WITH_DIAGNOSTIC = ['erp_unavailable', 'internal_error', 'invalid_request'];

function useReason(submission: AdminSubmission): string {
  const { t } = useTranslation();
  const { formatMoney, formatPrice } = useFormatters();
  const { state, errorCode, errorParams, reservedNumber, priceChanges } = submission;
  const { exposure, creditLimit } = errorParams;
  if (state === 'review' && errorParams.quoteNumber) {
    return t('admin.submissions.reasons.reviewPayment', { number: errorParams.quoteNumber });
  }
  if (state === 'review') {
    return reservedNumber
      ? t('admin.submissions.reasons.reviewNumber', { number: reservedNumber })
      : t('admin.submissions.reasons.review');
  }
  if (errorCode === null) return t('admin.submissions.reasons.waiting');
  if (errorCode === 'outcome_unknown') return t('admin.submissions.reasons.searching');
  if (errorCode === 'credit_limit_exceeded' && exposure && creditLimit) {
    const amounts = { exposure: formatMoney(exposure), limit: formatMoney(creditLimit) };
    return t('admin.submissions.reasons.overLimit', amounts);
  }
  const priceLines = priceChanges.map(({ itemCode, oldPrice, newPrice }) =>
    t('admin.submissions.reasons.priceChange', {
      itemCode,
      oldPrice: formatPrice(oldPrice),
      newPrice: formatPrice(newPrice),
    }),
  );
  // An error's text addresses the device's user, and only that user can edit the record.
  const nextStep = t('admin.submissions.reasons.userCorrects', { name: submission.userName });
  const nextSteps = state === 'failed' ? [nextStep] : [];
  return [describeErrorCode(errorCode, errorParams), ...priceLines, ...nextSteps].join('\n');
}

interface SubmissionItemProps {
  submission: AdminSubmission;
  onAction: (action: SubmissionAction) => void;
}

export function SubmissionItem({ submission, onAction }: SubmissionItemProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { type, total, errorCode, signatureId, actions } = submission;
  const state = OPEN_STATES.find((openState) => openState === submission.state) ?? 'queued';
  const appearance = STATE_APPEARANCES[state];
  const typeName =
    type === 'customer' ? t('admin.submissions.newCustomer') : type && t(`common.types.${type}`);
  const title =
    submission.customerName || submission.customerId || t('admin.submissions.unreadable');
  const hasDiagnostic = errorCode !== null && CODES_WITH_DIAGNOSTIC.includes(errorCode);
  return (
    <ExplainedRow
      title={title}
      subtitle={joinDetails(typeName, submission.userName)}
      leading={<IconTile {...appearance} />}
      value={total ? formatMoney(total) : undefined}
      badge={<Badge label={t(`admin.submissions.states.${state}`)} tone={appearance.tone} />}
      explanation={useReason(submission)}
      diagnostic={joinDetails(
        formatDateTime(submission.createdAt),
        hasDiagnostic && submission.errorText,
      )}
    >
      {signatureId && (
        <Row>
          <Button
            variant="text"
            icon="create-outline"
            label={t('admin.signatures.view')}
            onPress={() => navigation.navigate('SignatureDetail', { signatureId })}
          />
        </Row>
      )}
      <SubmissionActions key={submission.id} title={title} actions={actions} onAction={onAction} />
    </ExplainedRow>
  );
}
