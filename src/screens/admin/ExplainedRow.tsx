import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface ExplainedRowProps extends ComponentProps<typeof ListRow> {
  explanation?: string;
  /** The server's or the ERP's own words, which can be copied for support. */
  diagnostic?: string | null;
  children?: ReactNode;
}

/** A list row with text of any length, and optional actions, below it. */
export function ExplainedRow({ explanation, diagnostic, children, ...row }: ExplainedRowProps) {
  return (
    <View>
      <ListRow {...row} />
      {explanation || diagnostic || children ? (
        <Column gap="sm" style={styles.body}>
          {explanation ? <Text>{explanation}</Text> : null}
          {diagnostic ? (
            <Text selectable variant="caption" color="textSecondary">
              {diagnostic}
            </Text>
          ) : null}
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
