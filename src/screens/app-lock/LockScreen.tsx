import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { HeroGradient } from '@/components/ui/HeroCard';
import { Logo } from '@/components/ui/Logo';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { signOut } from '@/stores/session';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const authentication = useMutation({
    mutationFn: () => services.authenticateOwner(t('settings.appLock.unlockPrompt')),
  });
  const { mutate: requestUnlock } = authentication;
  const isUnavailable = authentication.data === 'unavailable' || authentication.isError;

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  useEffect(() => {
    if (authentication.data === 'confirmed') onUnlock();
  }, [authentication.data, onUnlock]);

  return (
    <ModalLayer onRequestClose={() => BackHandler.exitApp()}>
      <StatusBar style="light" />
      <HeroGradient style={StyleSheet.absoluteFill}>
        <ScrollView contentContainerStyle={[styles.page, { paddingBottom }]}>
          <Column gap="md" align="center" justify="center" style={styles.message}>
            <Logo size={80} />
            <Text role="heading" variant="heading" color="onHero" align="center">
              {t('settings.appLock.lockedTitle')}
            </Text>
            <Text color="onHeroSecondary" align="center">
              {t(isUnavailable ? 'settings.appLock.lockedOut' : 'settings.appLock.lockedMessage')}
            </Text>
          </Column>
          <Column gap="sm">
            <Button
              icon="lock-open-outline"
              label={t('settings.appLock.unlock')}
              onPress={requestUnlock}
            />
            <Button
              variant="secondary"
              label={t('settings.appLock.usePassword')}
              onPress={() => signOut(services)}
            />
          </Column>
        </ScrollView>
      </HeroGradient>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center', padding: spacing.xxl },
  message: { flexGrow: 1, paddingVertical: spacing.xxxl },
});
