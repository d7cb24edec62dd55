import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/ui/FilterChips';
import { Header, HeaderBar } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import type { ItemSource } from '@/navigation/types';

import { EditorFooter } from '../EditorFooter';
import { CatalogList } from './CatalogList';
import { HotlistItemList } from './HotlistItemList';
import { ItemEntryBar, type ItemSearchProps } from './ItemEntryBar';
import { useItemSources } from './itemSources';
import { LastPurchaseList } from './LastPurchaseList';
import { SearchResults } from './SearchResults';

interface ItemPickerProps extends ItemSearchProps {
  initialSource?: ItemSource;
  /** A screen has the title and footer that a tablet's pane leaves to the lines beside it. */
  isScreen?: boolean;
}

export function ItemPicker({ initialSource, isScreen, ...search }: ItemPickerProps) {
  const { t } = useTranslation();
  const sources = useItemSources();
  const [source, setSource] = useState(
    sources.find((candidate) => candidate === initialSource) ?? sources[0],
  );
  const { draft, query, onQueryChange } = search;
  const isSearching = query.trim() !== '';

  function showSource(nextSource: ItemSource) {
    onQueryChange('');
    setSource(nextSource);
  }

  function renderList() {
    if (isSearching) return <SearchResults {...search} />;
    if (source === 'all') return <CatalogList draft={draft} />;
    const List = source === 'hotlists' ? HotlistItemList : LastPurchaseList;
    return <List draft={draft} onBrowse={() => showSource('all')} />;
  }

  const controls = (
    <>
      <ItemEntryBar {...search} />
      <View style={!isScreen && styles.paneChips}>
        <FilterChips
          options={sources.map((value) => ({ value, label: t(`editor.sources.${value}.title`) }))}
          value={isSearching ? 'all' : source}
          onChange={showSource}
        />
      </View>
    </>
  );
  if (!isScreen) return <Screen header={<HeaderBar>{controls}</HeaderBar>}>{renderList()}</Screen>;
  return (
    <Screen
      header={
        <Header title={t('editor.items.title')} subtitle={draft.customerName}>
          {controls}
        </Header>
      }
      footer={<EditorFooter draft={draft} />}
    >
      {renderList()}
    </Screen>
  );
}

// Gives the pane's header the height of the one beside it.
const styles = StyleSheet.create({ paneChips: { paddingVertical: spacing.xs } });
