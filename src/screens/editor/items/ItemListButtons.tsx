import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { SOURCE_ICONS, useItemSources } from './itemSources';

const BUTTON_COUNT = 2;

export function ItemListButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useItemSources()
    .slice(0, BUTTON_COUNT)
    .map((source) => (
      <IconButton
        key={source}
        variant="accent"
        icon={SOURCE_ICONS[source]}
        label={t(`editor.sources.${source}.title`)}
        onPress={() => navigation.navigate('EditorItems', { source })}
      />
    ));
}
