import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { HeroGradient } from '@/components/ui/HeroCard';
import { Logo } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useSettings } from '@/stores/settings';

import { SignInForm } from './SignInForm';

/** Keeps the button below the focused field above the keyboard too. */
const KEYBOARD_OFFSET = 100;

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLocale().language === 'en' ? 'es' : 'en';
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <StatusBar style="light" />
      <HeroGradient style={[styles.hero, { paddingTop: insets.top + spacing.xxxl }]}>
        <Column gap="xs" style={styles.column}>
          <Logo size={60} />
          <Text role="heading" variant="figure" color="onHero" style={styles.title}>
            {t('common.appName')}
          </Text>
          <Text color="onHeroSecondary">{t('signIn.tagline')}</Text>
        </Column>
      </HeroGradient>
      <Column
        gap="lg"
        justify="space-between"
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Column style={styles.column}>
          <SignInForm />
        </Column>
        <Button
          variant="text"
          icon="language-outline"
          label={t('signIn.otherLanguage')}
          onPress={() => useSettings.setState({ language: otherLanguage })}
        />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: radii.sheet + spacing.xxxl },
  title: { marginTop: spacing.lg },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: spacing.xxl },
  panel: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
