import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ message, tone = 'accent', icon = ICONS[tone], action }: BannerProps) {
  const { foreground, background } = tones[tone];
  useErrorAnnouncement(tone === 'danger' ? message : null);
  const hasLargeText = useHasLargeText();
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, !hasLargeText && styles.trailingAction]}
    >
      <Text
        variant="label"
        color={foreground}
        align={hasLargeText ? undefined : 'right'}
        style={styles.actionLabel}
      >
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column grows style={styles.message}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          color={foreground}
        >
          {message}
        </Text>
        {hasLargeText && actionButton}
      </Column>
      {!hasLargeText && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  message: { paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  trailingAction: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});
