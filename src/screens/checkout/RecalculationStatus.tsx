import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { toAppError } from '@/lib/api/errors';
import { describeError } from '@/lib/describeError';

import type { Recalculation } from './useRecalculation';

export function RecalculationStatus({ recalculation }: { recalculation: Recalculation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { blocker, error, erpTotals, isFetching, refetch } = recalculation;

  if (blocker)
    return (
      <Text variant="caption" color="textSecondary">
        {t(`checkout.totals.${blocker}`)}
      </Text>
    );
  const status = erpTotals ? 'confirmed' : 'estimated';
  return (
    <>
      {error && !isFetching && (
        <Banner
          tone="warning"
          message={t('checkout.totals.failed', {
            reason: describeError(error).replace(/\.$/, ''),
            code: toAppError(error).code,
          })}
        />
      )}
      <Row gap="sm" style={{ minHeight: sizes.touchTarget, marginVertical: -spacing.sm }}>
        <Column grows>
          <Text aria-live="polite" variant="caption" color="textSecondary">
            {t(`checkout.totals.${isFetching ? 'checking' : status}`)}
          </Text>
        </Column>
        {isFetching ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Button variant="text" label={t('checkout.totals.recalculate')} onPress={refetch} />
        )}
      </Row>
    </>
  );
}
