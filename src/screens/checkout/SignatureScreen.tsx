import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactHeight } from '@/hooks/useIsTablet';
import { useServices } from '@/hooks/useServices';
import { createStyles, useColors } from '@/hooks/useTheme';
import { queueOrderSignature } from '@/lib/db/signatures';
import type { ScreenProps } from '@/navigation/types';
import { updateDraft } from '@/stores/draft';

/** The server's limit of 512 KB, as a base64 length. */
const MAX_IMAGE_LENGTH = (512 * 1024 * 4) / 3;

/** Signs the open order of the route's parameters, or else the draft. */
export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>) {
  const { total, order } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isCompactHeight = useIsCompactHeight();
  const { database } = useAccount();
  const { SignaturePad } = useServices();
  const { formatMoney } = useFormatters();
  const [signerName, setSignerName] = useState('');
  const [pngBase64, setPngBase64] = useState('');
  const [padKey, setPadKey] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const releaseGuard = useDiscardGuard(pngBase64 !== '');

  const saveMutation = useMutation({
    async mutationFn() {
      const signature = {
        id: randomUUID(),
        signerName: signerName.trim(),
        signedAt: new Date().toISOString(),
        signedTotal: total,
        pngBase64,
      };
      if (order) await queueOrderSignature(database, order, signature);
      else updateDraft({ signature });
    },
    onSuccess() {
      releaseGuard();
      navigation.goBack();
    },
  });

  function findDrawingError() {
    if (pngBase64 === '') return t('checkout.signature.missing');
    return pngBase64.length > MAX_IMAGE_LENGTH ? t('errors.signature_too_large') : null;
  }
  const drawingError = findDrawingError();
  const nameError = signerName.trim() === '' ? t('checkout.signature.nameMissing') : null;

  function submitSignature() {
    setIsSubmitted(true);
    if (!drawingError && !nameError) saveMutation.mutate();
  }

  function clearPad() {
    setPngBase64('');
    setPadKey(padKey + 1);
  }

  return (
    <Screen
      header={
        <Header
          title={t('checkout.signature.title')}
          subtitle={t('checkout.signature.forTotal', { amount: formatMoney(total) })}
        />
      }
      footer={
        <Row gap="md">
          <Button
            grows
            variant="secondary"
            label={t('checkout.signature.clear')}
            onPress={clearPad}
          />
          <Button
            grows
            label={t('common.done')}
            isLoading={saveMutation.isPending}
            onPress={submitSignature}
          />
        </Row>
      }
    >
      <Column grows gap="lg" style={styles.content}>
        {saveMutation.error && <Banner tone="danger" message={t('checkout.saveFailed')} />}
        <Column grows gap="lg" style={isCompactHeight && styles.sideBySide}>
          <View style={isCompactHeight && styles.nameColumn}>
            <TextField
              label={t('checkout.signature.signer')}
              value={signerName}
              onChangeText={setSignerName}
              error={isSubmitted ? nameError : null}
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={100}
              returnKeyType="done"
            />
          </View>
          <Column grows>
            <Field
              canShrink
              label={t('checkout.signature.signHere')}
              hint={t('checkout.signature.agreement', { amount: formatMoney(total) })}
              error={isSubmitted ? drawingError : null}
            >
              <View
                aria-label={t('checkout.signature.signHere')}
                style={[styles.pad, isSubmitted && drawingError !== null && styles.invalid]}
              >
                <SignaturePad key={padKey} inkColor={colors.ink} onChange={setPngBase64} />
                <View style={styles.baseline} />
              </View>
            </Field>
          </Column>
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
    overflow: 'hidden',
  },
  sideBySide: { flexDirection: 'row' },
  nameColumn: { width: '32%' },
  pad: {
    height: 260,
    flexShrink: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.inputBorder,
    pointerEvents: 'none',
  },
}));
