import { useTranslation } from 'react-i18next';

import { SignatureCard } from '@/components/SignatureCard';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Signature } from '@/domain/draft';
import { useCompany } from '@/hooks/useCompany';
import { useSignatureUpload } from '@/hooks/useSignatureUpload';
import { requestConfirmation } from '@/stores/confirmation';
import { updateDraft } from '@/stores/draft';

export function SignatureStep({
  signature,
  onCapture,
}: {
  signature: Signature | null;
  onCapture: () => void;
}) {
  const { t } = useTranslation();
  const { requireSignature } = useCompany();
  const upload = useSignatureUpload(signature);

  async function clearSignature() {
    const isConfirmed = await requestConfirmation({
      title: t('checkout.signature.clearTitle'),
      message: t('checkout.signature.clearMessage'),
      confirmLabel: t('checkout.signature.clear'),
      isDestructive: true,
    });
    if (isConfirmed) updateDraft({ signature: null });
  }

  if (signature) {
    const canClear = upload === null || upload?.state === 'failed';
    const clearButton = canClear && (
      <Button variant="text" label={t('checkout.signature.clear')} onPress={clearSignature} />
    );
    return <SignatureCard signature={signature} trailing={clearButton} />;
  }
  return (
    <RowCard>
      <ListRow
        title={t('checkout.signature.title')}
        subtitle={t(
          requireSignature ? 'checkout.signature.required' : 'checkout.signature.optional',
        )}
        leading={<IconTile icon="create-outline" />}
        trailing={
          <Button
            variant="text"
            label={t('common.add')}
            accessibilityLabel={t('checkout.signature.add')}
            onPress={onCapture}
          />
        }
      />
    </RowCard>
  );
}
