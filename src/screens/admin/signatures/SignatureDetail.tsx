import { useTranslation } from 'react-i18next';

import { SignatureCard } from '@/components/SignatureCard';
import { RowCard } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Header } from '@/components/ui/Header';
import { ScrollContent } from '@/components/ui/Screen';
import { getSignature } from '@/lib/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { AdminScreen } from '../AdminScreen';
import { useAdminQuery } from '../useAdminData';
import { describeSignedDocument } from './describeSignedDocument';

interface SignatureDetailProps {
  signatureId: string;
  hasBackButton?: boolean;
}

export function SignatureDetail({ signatureId, hasBackButton }: SignatureDetailProps) {
  const { t } = useTranslation();
  const query = useAdminQuery(['signature', signatureId], (client) =>
    getSignature({ client, path: { signature_id: signatureId } }),
  );
  const title = query.data?.customerName ?? t('admin.signatures.detailTitle');
  return (
    <AdminScreen header={<Header title={title} hasBackButton={hasBackButton} />} query={query}>
      {(signature) => (
        <ScrollContent>
          <SignatureCard signature={{ ...signature, signerName: signature.signer }} />
          <RowCard>
            <FactRow
              label={t('admin.signatures.document')}
              value={describeSignedDocument(signature) ?? t('common.none')}
            />
            <FactRow label={t('admin.signatures.capturedBy')} value={signature.userName} />
          </RowCard>
        </ScrollContent>
      )}
    </AdminScreen>
  );
}

export function SignatureDetailScreen({ route }: ScreenProps<'SignatureDetail'>) {
  return <SignatureDetail signatureId={route.params.signatureId} />;
}
