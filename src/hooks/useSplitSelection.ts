import { useState } from 'react';

import { useIsTablet } from './useIsTablet';

/** Selects a record for a `SplitView`'s detail on a tablet, and opens its screen on a phone. */
export function useSplitSelection(openScreen: (id: string) => void) {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function selectRecord(id: string) {
    setSelectedId(id);
    if (!isTablet) openScreen(id);
  }

  return {
    selectedId: isTablet ? selectedId : null,
    selectRecord,
    clearSelection: () => setSelectedId(null),
  };
}
