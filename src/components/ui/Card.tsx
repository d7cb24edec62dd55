import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows, such as `ListRow`, with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider isInset />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
}));
