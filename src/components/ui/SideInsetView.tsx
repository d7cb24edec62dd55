import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useTheme';

import { Column } from './Stack';

/** Keeps full-screen content clear of the camera cutout and the system buttons in landscape. */
export function SideInsetView({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().surface;
  return (
    <Column grows style={{ paddingLeft: left, paddingRight: right, backgroundColor }}>
      {children}
    </Column>
  );
}
