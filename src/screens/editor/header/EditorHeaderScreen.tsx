import { useTranslation } from 'react-i18next';

import { Memos } from '@/components/Memos';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { usePermission } from '@/hooks/useAccount';

import { DoneFooter } from '../DoneFooter';
import { DraftGuard } from '../DraftGuard';
import { ChargesSection, CustomerCard, DeliverySection } from './HeaderSections';

export function EditorHeaderScreen() {
  const { t } = useTranslation();
  const canOverridePrice = usePermission('override_price');
  return (
    <DraftGuard>
      {(draft) => (
        <Screen
          header={<Header title={t('editor.header.title')} subtitle={draft.customerName} />}
          footer={<DoneFooter draft={draft} />}
        >
          <ScrollContent>
            {draft.quoteNumber ? (
              <Banner message={t('editor.quote.locked', { number: draft.quoteNumber })} />
            ) : (
              <CustomerCard draft={draft} />
            )}
            <DeliverySection draft={draft} />
            {canOverridePrice && !draft.quoteNumber && <ChargesSection draft={draft} />}
            <Memos customerId={draft.customerId} />
          </ScrollContent>
        </Screen>
      )}
    </DraftGuard>
  );
}
