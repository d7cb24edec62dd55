import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 40;

function Tile({ tone, size, children }: { tone: Tone; size: number; children: ReactNode }) {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = DEFAULT_SIZE,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Tile>
  );
}

export function InitialsTile({ name, tone = 'accent' }: { name: string; tone?: Tone }) {
  const words = name.match(/[\p{L}\d]\S*/gu) ?? [];
  const initials = words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('');
  return (
    <Tile tone={tone} size={DEFAULT_SIZE}>
      <Text variant="rowTitle" color={tones[tone].foreground} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </Tile>
  );
}
