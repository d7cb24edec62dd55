import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { DocumentRow } from '@/lib/api/generated';
import { findOrderSignature } from '@/lib/db/signatures';
import { describeErrorCode } from '@/lib/describeError';

import { SignatureCard } from './SignatureCard';
import { StateBadge } from './StateBadge';
import { Banner } from './ui/Banner';
import { RowCard } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

/** An open order's signature, or the row that captures one. */
export function OrderSignatureCard({ document }: { document: DocumentRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { number: orderNumber, localId, customerId, total } = document;
  const { data: signature } = useLocalQuery(['orderSignature', orderNumber], (database) =>
    findOrderSignature(database, orderNumber, localId),
  );
  if (signature === undefined) return null;
  if (signature && signature.state !== 'failed') {
    return (
      <SignatureCard signature={signature} trailing={<StateBadge state={signature.state} />} />
    );
  }
  return (
    <>
      {signature && (
        <Banner tone="danger" message={describeErrorCode(signature.errorCode ?? 'unexpected')} />
      )}
      <RowCard>
        <ListRow
          title={t('checkout.signature.capture')}
          subtitle={t('checkout.signature.captureHint')}
          leading={<IconTile icon="create-outline" />}
          hasChevron
          onPress={() =>
            navigation.navigate('Signature', { total, order: { customerId, orderNumber } })
          }
        />
      </RowCard>
    </>
  );
}
