import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { describeError } from '@/lib/describeError';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <Column gap="xl" style={styles.content}>
        <Column gap="sm" align="center">
          <IconTile icon={icon} tone={tone} size={80} />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        {action && <Button {...action} />}
      </Column>
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxxl },
  content: { width: '100%', maxWidth: 340 },
  title: { marginTop: spacing.md },
});
