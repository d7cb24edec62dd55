import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" color={tones[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
});
