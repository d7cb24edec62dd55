import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';

interface HeroProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The navy gradient. Text on it uses the colors `onHero` and `onHeroSecondary`. */
export function HeroGradient({ children, style }: HeroProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}

export function HeroCard({ children, style }: HeroProps) {
  return <HeroGradient style={[useStyles().card, style]}>{children}</HeroGradient>;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    overflow: 'hidden',
  },
}));
