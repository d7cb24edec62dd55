import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReadOnlyLineList } from '@/components/ReadOnlyLineList';
import { ScrollContent } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { sizes } from '@/constants/theme';
import type { DraftLine } from '@/domain/draft';
import { useIsTablet } from '@/hooks/useIsTablet';

/** Lists `lines` beside the cards of `children` on a tablet, and below them on a phone. */
export function ReviewLayout({ lines, children }: { lines: DraftLine[]; children: ReactNode }) {
  if (!useIsTablet()) return <ReadOnlyLineList lines={lines} header={children} />;
  return (
    <Row grows align="stretch" style={styles.panes}>
      <Column grows>
        <ReadOnlyLineList lines={lines} />
      </Column>
      <Column grows>
        <ScrollContent>{children}</ScrollContent>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { width: '100%', maxWidth: sizes.contentWidth * 1.5, alignSelf: 'center' },
});
