import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Column } from './Stack';
import { Text } from './Text';

export function SectionLabel({ title }: { title: string }) {
  return (
    <Text role="heading" variant="section" color="textSecondary" style={styles.label}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
