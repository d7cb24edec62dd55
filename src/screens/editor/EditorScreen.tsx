import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import type { Draft } from '@/domain/draft';
import { useIsTablet } from '@/hooks/useIsTablet';
import { createStyles } from '@/hooks/useTheme';
import type { ItemSource, ScreenProps } from '@/navigation/types';

import { DraftGuard } from './DraftGuard';
import { EditorFooter } from './EditorFooter';
import { EditorTitleBar } from './EditorTitleBar';
import { ItemEntryBar } from './items/ItemEntryBar';
import { ItemListButtons } from './items/ItemListButtons';
import { ItemPicker } from './items/ItemPicker';
import { SearchResults } from './items/SearchResults';
import { LineList } from './lines/LineList';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  return (
    <DraftGuard>
      {(draft) => <Editor key={draft.localId} draft={draft} source={route.params?.source} />}
    </DraftGuard>
  );
}

function Editor({ draft, source }: { draft: Draft; source?: ItemSource }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const [query, setQuery] = useState('');
  const canAddItems = !draft.quoteNumber;
  const hasItemPane = canAddItems && isTablet;
  const hasEntryBar = canAddItems && !isTablet;
  const isSearching = hasEntryBar && query.trim() !== '';
  const header = (
    <EditorTitleBar draft={draft}>
      {hasEntryBar && (
        <ItemEntryBar draft={draft} query={query} onQueryChange={setQuery} isCompact>
          {!isSearching && <ItemListButtons />}
        </ItemEntryBar>
      )}
    </EditorTitleBar>
  );

  return (
    <Row grows align="stretch">
      {hasItemPane && (
        <View style={styles.itemPane}>
          <ItemPicker draft={draft} initialSource={source} query={query} onQueryChange={setQuery} />
        </View>
      )}
      <View style={styles.linePane}>
        <Screen header={header} footer={!isSearching && <EditorFooter draft={draft} />}>
          <Column grows>
            {/* The lines stay mounted under the results, and so keep their scroll position. */}
            <Column grows aria-hidden={isSearching}>
              <LineList draft={draft} />
            </Column>
            {isSearching && (
              <View style={styles.results}>
                <SearchResults draft={draft} query={query} onQueryChange={setQuery} />
              </View>
            )}
          </Column>
        </Screen>
      </View>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  itemPane: { flex: 6, borderRightWidth: 1, borderRightColor: colors.border },
  linePane: { flex: 5 },
  results: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
