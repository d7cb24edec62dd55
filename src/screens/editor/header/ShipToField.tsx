import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/ui/errorToast';
import { SelectField } from '@/components/ui/SelectField';
import type { Draft } from '@/domain/draft';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findCustomer, listShipTos } from '@/lib/db/customers';
import { joinDetails } from '@/lib/formatters';
import { changeShipTo } from '@/stores/editor/headerEdits';

export function ShipToField({ draft: { customerId, shipToCode } }: { draft: Draft }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { data } = useLocalQuery(['shipToChoices', customerId], async () => ({
    customer: await findCustomer(database, customerId),
    shipTos: await listShipTos(database, customerId),
  }));
  const shipTos = data?.shipTos ?? [];
  const address = shipTos.find(({ code }) => code === shipToCode) ?? data?.customer;
  const addressLines = [joinDetails(address?.address1, address?.city), address?.phone];
  return (
    <SelectField
      label={t('editor.header.shipTo')}
      options={[
        { value: '', label: t('editor.header.billingAddress') },
        ...shipTos.map(({ code, name }) => ({ value: code, label: name || code })),
      ]}
      value={shipToCode}
      hint={addressLines.filter(Boolean).join('\n')}
      onChange={(code) => changeShipTo(database, code).catch(showErrorToast)}
    />
  );
}
