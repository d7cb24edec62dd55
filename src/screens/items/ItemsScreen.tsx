import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SplitView } from '@/components/ui/SplitView';
import { useSplitSelection } from '@/hooks/useSplitSelection';

import { ItemDetail } from './ItemDetail';
import { ItemList } from './ItemList';

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedId, selectRecord } = useSplitSelection((itemCode) =>
    navigation.navigate('ItemDetail', { itemCode }),
  );

  return (
    <SplitView
      list={<ItemList selectedCode={selectedId} onOpenItem={selectRecord} />}
      detail={
        selectedId ? (
          <ItemDetail key={selectedId} itemCode={selectedId} hasBackButton={false} />
        ) : (
          <EmptyState
            icon="cube-outline"
            tone="neutral"
            title={t('items.noSelection.title')}
            message={t('items.noSelection.message')}
          />
        )
      }
    />
  );
}
