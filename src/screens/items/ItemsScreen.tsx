import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SplitView } from '@/components/ui/SplitView';
import { useCompany } from '@/hooks/useCompany';
import { useIsTablet } from '@/hooks/useIsTablet';

import { ItemDetail } from './ItemDetail';
import { ItemList } from './ItemList';

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { hasSynced } = useCompany();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  function openItem(itemCode: string) {
    setSelectedCode(itemCode);
    if (!isTablet) navigation.navigate('ItemDetail', { itemCode });
  }

  const placeholder = hasSynced && (
    <EmptyState
      icon="cube-outline"
      tone="neutral"
      title={t('items.noSelection.title')}
      message={t('items.noSelection.message')}
    />
  );
  return (
    <SplitView
      list={<ItemList selectedCode={isTablet ? selectedCode : null} onOpenItem={openItem} />}
      detail={
        selectedCode ? (
          <ItemDetail key={selectedCode} itemCode={selectedCode} hasBackButton={false} />
        ) : (
          placeholder
        )
      }
    />
  );
}
