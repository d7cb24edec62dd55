import { useTranslation } from 'react-i18next';

import { ItemListRow } from '@/components/ItemListRow';
import { SheetRows } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ItemRow } from '@/lib/api/generated';

import type { SharedCode } from './useCodeLookup';

interface SharedCodePickerProps {
  sharedCode: SharedCode;
  /** Receives null when the user cancels. */
  onResolve: (item: ItemRow | null) => void;
}

export function SharedCodePicker({
  sharedCode: { code, items },
  onResolve,
}: SharedCodePickerProps) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('items.scanner.whichItem')}
        </Text>
        <Text color="textSecondary">{t('items.scanner.sharedCode', { code })}</Text>
      </Column>
      <SheetRows>
        {items.map((item) => (
          <ItemListRow key={item.id} item={item} onPress={() => onResolve(item)} />
        ))}
      </SheetRows>
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onResolve(null)} />
    </>
  );
}
