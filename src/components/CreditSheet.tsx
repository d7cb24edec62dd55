import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '@/constants/theme';
import type { CreditCheck } from '@/domain/credit';
import { usePermission } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';

import { Button } from './ui/Button';
import { Divider } from './ui/Card';
import { AmountRow } from './ui/FactRow';
import { IconTile } from './ui/IconTile';
import { Sheet } from './ui/Sheet';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

interface CreditSheetProps {
  check: CreditCheck;
  customerName: string;
  onCancel: () => void;
  /** Missing for a record that is already held. */
  onHold?: () => void;
  onOverride: () => void;
}

/** Shows the arithmetic of a failed credit check. */
export function CreditSheet({
  check,
  customerName,
  onCancel,
  onHold,
  onOverride,
}: CreditSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const canOverride = usePermission('override_credit');
  const reason = check.isOnCreditHold ? 'creditHold' : 'overLimit';
  const excess = formatMoney(
    Big(check.available ?? 0)
      .abs()
      .toFixed(2),
  );
  return (
    <Sheet isOpen onClose={onCancel}>
      <Row gap="md">
        <IconTile icon="alert-circle-outline" tone="danger" size={44} />
        <Column grows>
          <Text role="heading" variant="header">
            {t(`checkout.credit.${reason}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`checkout.credit.${reason}.message`, { name: customerName, amount: excess })}
          </Text>
        </Column>
      </Row>
      <Column gap="sm" style={styles.arithmetic}>
        <AmountRow label={t('checkout.credit.balance')} value={formatMoney(check.balance)} />
        <AmountRow label={t('checkout.credit.unposted')} value={formatMoney(check.unposted)} />
        <AmountRow label={t('checkout.credit.requested')} value={formatMoney(check.requested)} />
        <Divider />
        <AmountRow
          label={t('checkout.credit.exposure')}
          value={formatMoney(check.exposure)}
          valueColor={Big(check.available ?? 0).lt(0) ? 'danger' : undefined}
        />
        {check.available !== null && (
          <AmountRow label={t('checkout.credit.limit')} value={formatMoney(check.creditLimit)} />
        )}
      </Column>
      <Text variant="caption" color="textSecondary">
        {t('checkout.credit.holdExplanation')}
      </Text>
      <Row gap="md" align="stretch">
        <Button
          grows
          variant="secondary"
          label={t(onHold ? 'common.cancel' : 'checkout.credit.keepHold')}
          onPress={onCancel}
        />
        {onHold && <Button grows label={t('checkout.credit.hold')} onPress={onHold} />}
      </Row>
      {canOverride && (
        <Button variant="text" label={t('checkout.credit.override')} onPress={onOverride} />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  arithmetic: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.background },
}));
