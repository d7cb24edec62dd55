import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { StepperCaption } from './StepperCaption';

interface QuantityRowProps {
  title: string;
  subtitle: string;
  trailing: ReactNode;
}

/** A row with a stepper. Where that leaves no room for the name, the name goes above it. */
export function QuantityRow({ title, subtitle, trailing }: QuantityRowProps) {
  const isNarrow = useIsNarrow();
  const name = (
    <Text variant="rowTitle" numberOfLines={3}>
      {title}
    </Text>
  );
  return (
    <Column gap="xs" style={styles.row}>
      {isNarrow && name}
      <Row gap="md">
        <Column grows>
          {!isNarrow && name}
          <StepperCaption text={subtitle} />
        </Column>
        {trailing}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
