import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns the ref of a list that scrolls to its best match whenever `searchText` changes. */
export function useScrollReset<Row>(searchText: string) {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchText]);
  return listRef;
}
