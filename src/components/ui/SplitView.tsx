import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { createStyles } from '@/hooks/useTheme';

/** Shows `detail` beside `list` on a tablet. The list stays mounted when the device rotates. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.listPane : styles.fullPane}>{list}</View>
      {isTablet && <View style={styles.fullPane}>{detail}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: {
    width: sizes.listPaneWidth,
    maxWidth: '48%',
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  fullPane: { flex: 1 },
}));
