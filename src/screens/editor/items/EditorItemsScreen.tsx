import { useState } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { DraftGuard } from '../DraftGuard';
import { ItemPicker } from './ItemPicker';

export function EditorItemsScreen({ route }: ScreenProps<'EditorItems'>) {
  const [query, setQuery] = useState('');
  return (
    <DraftGuard>
      {(draft) => (
        <ItemPicker
          isScreen
          draft={draft}
          initialSource={route.params.source}
          query={query}
          onQueryChange={setQuery}
        />
      )}
    </DraftGuard>
  );
}
