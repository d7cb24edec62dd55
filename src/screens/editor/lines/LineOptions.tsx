import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DraftLine } from '@/domain/draft';
import type { SaleItem } from '@/domain/saleItem';
import { usePermission } from '@/hooks/useAccount';
import { changeLine } from '@/stores/editor/lineEdits';

export function LineOptions({ line, item }: { line: DraftLine; item: SaleItem }) {
  const { t } = useTranslation();
  const canOverridePrice = usePermission('override_price');
  return (
    <RowCard>
      {line.itemType !== 'charge' && (
        <SwitchRow
          title={t('editor.line.dropShip')}
          subtitle={t('editor.line.dropShipHint')}
          value={line.dropShip}
          onChange={(dropShip) => changeLine(line.id, { dropShip })}
        />
      )}
      <SwitchRow
        title={t('editor.line.discountable')}
        subtitle={t('editor.line.discountableHint')}
        value={line.discountable}
        isDisabled={!canOverridePrice && !item.isDiscountable}
        onChange={(discountable) => changeLine(line.id, { discountable })}
      />
    </RowCard>
  );
}
