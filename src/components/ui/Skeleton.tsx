import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { RowCard } from './Card';
import { useContentStyle } from './Screen';
import { Column, Row } from './Stack';

const BAR_WIDTHS = ['70%', '50%', '62%', '44%', '66%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useContentStyle()}>
      <RowCard>
        {BAR_WIDTHS.map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <Column grows gap="sm">
              <View style={[styles.bar, { width }]} />
              <View style={styles.bar} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  bar: { width: '32%', height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
}));
