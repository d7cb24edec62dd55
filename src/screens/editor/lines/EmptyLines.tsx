import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { SOURCE_ICONS, useItemSources } from '../items/itemSources';

export function EmptyLines() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const sources = useItemSources();
  return (
    <>
      <Column gap="xs" style={styles.message}>
        <Text role="heading" variant="header" align="center">
          {t('editor.empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('editor.empty.message')}
        </Text>
      </Column>
      <RowCard>
        {!isTablet &&
          sources.map((source) => (
            <ListRow
              key={source}
              title={t(`editor.sources.${source}.title`)}
              subtitle={t(`editor.sources.${source}.description`)}
              leading={<IconTile icon={SOURCE_ICONS[source]} />}
              hasChevron
              onPress={() => navigation.navigate('EditorItems', { source })}
            />
          ))}
        <ListRow
          title={t('editor.paste.title')}
          subtitle={t('editor.paste.description')}
          leading={<IconTile icon="clipboard-outline" />}
          hasChevron
          onPress={() => navigation.navigate('PasteOrder')}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.md } });
