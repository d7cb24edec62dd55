import { useTranslation } from 'react-i18next';

import type { ItemRow } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

import { Badge } from './ui/Badge';
import type { IconName } from './ui/Icon';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

const ITEM_TYPE_ICONS: Record<ItemRow['type'], IconName> = {
  regular: 'cube-outline',
  kit: 'layers-outline',
  misc: 'pricetag-outline',
  charge: 'receipt-outline',
};

interface ItemListRowProps {
  item: ItemRow;
  /** The formatted unit price. */
  price?: string;
  /** True when purchase control denies the item to the customer. */
  isBlocked?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function ItemListRow({ item, price, isBlocked, isSelected, onPress }: ItemListRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={item.description || item.id}
      subtitle={joinDetails(item.id, item.unit)}
      leading={
        <IconTile icon={ITEM_TYPE_ICONS[item.type]} tone={item.isInactive ? 'neutral' : 'accent'} />
      }
      value={price}
      badge={
        (item.isInactive && <Badge label={t('items.inactive')} />) ||
        (isBlocked && <Badge tone="warning" label={t('items.blocked')} />)
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
