import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import type { Signature } from '@/domain/draft';
import { useFormatters } from '@/hooks/useFormatters';
import { useSignatureUpload } from '@/hooks/useSignatureUpload';
import { createStyles } from '@/hooks/useTheme';
import { describeErrorCode } from '@/lib/describeError';
import { joinDetails } from '@/lib/formatters';

import { Banner } from './ui/Banner';
import { Card } from './ui/Card';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

export function SignatureCard({
  signature,
  trailing,
}: {
  signature: Signature;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatMoney } = useFormatters();
  const { signerName, signedAt, signedTotal, pngBase64 } = signature;
  const upload = useSignatureUpload(signature);
  return (
    <Card>
      <Row justify="space-between" style={styles.titleRow}>
        <Text variant="rowTitle">{t('checkout.signature.title')}</Text>
        {trailing}
      </Row>
      <Column style={styles.paper}>
        <Image
          accessible
          aria-label={t('checkout.signature.imageLabel', { name: signerName })}
          source={{ uri: `data:image/png;base64,${pngBase64}` }}
          resizeMode="contain"
          style={styles.image}
        />
      </Column>
      <Text variant="caption" color="textSecondary">
        {joinDetails(signerName, formatDateTime(signedAt), formatMoney(signedTotal))}
      </Text>
      {upload?.state === 'failed' && (
        <Banner
          tone="danger"
          message={t('checkout.signature.refused', {
            reason: describeErrorCode(upload.errorCode ?? 'unexpected'),
          })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  titleRow: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  paper: {
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
  image: { height: 88 },
}));
