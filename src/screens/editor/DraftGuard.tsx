import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import type { Draft } from '@/domain/draft';
import { useDraft } from '@/stores/draft';

/** Leaves a screen whose record is gone, once that screen has the focus. */
export function LeaveScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);
  return null;
}

export function DraftGuard({ children }: { children: (draft: Draft) => ReactNode }) {
  const draft = useDraft();
  return draft ? children(draft) : <LeaveScreen />;
}
