import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReadOnlyLineList } from '@/components/ReadOnlyLineList';
import { Column, Row } from '@/components/ui/Stack';
import { sizes } from '@/constants/theme';
import type { DraftLine } from '@/domain/draft';
import { useIsTablet } from '@/hooks/useIsTablet';

/**
 * Lists `lines` beside the cards of `children` on a tablet, and below them on a phone. The cards
 * stay mounted when a rotation changes the layout, so an open dialog keeps its text.
 */
export function ReviewLayout({ lines, children }: { lines: DraftLine[]; children: ReactNode }) {
  const isTablet = useIsTablet();
  return (
    <Row grows align="stretch" style={styles.panes}>
      {isTablet && (
        <Column grows>
          <ReadOnlyLineList lines={lines} />
        </Column>
      )}
      <Column grows>
        <ReadOnlyLineList lines={isTablet ? [] : lines} header={children} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { width: '100%', maxWidth: sizes.contentWidth * 1.5, alignSelf: 'center' },
});
