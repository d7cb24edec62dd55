import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ComponentProps } from 'react';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
