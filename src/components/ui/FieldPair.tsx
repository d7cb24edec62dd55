import type { ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Column } from './Stack';

/** Two short fields beside each other, or below each other with large text. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="md" style={{ flexDirection: hasLargeText ? 'column' : 'row' }}>
      <Column grows={!hasLargeText}>{first}</Column>
      <Column grows={!hasLargeText}>{second}</Column>
    </Column>
  );
}
