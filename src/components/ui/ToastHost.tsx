import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { radii, sizes, typography } from '@/constants/theme';
import { useColors, useThemeName } from '@/hooks/useTheme';

/** Toasts appear below the header, so that they cover no navigation button. */
const HEADER_HEIGHT = 72;

export function ToastHost() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      theme={useThemeName()}
      position="top-center"
      offset={top + HEADER_HEIGHT}
      visibleToasts={2}
      toastOptions={{
        style: {
          maxWidth: sizes.sheetWidth,
          borderRadius: radii.control,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surfaceRaised,
        },
        titleStyle: { ...typography.rowTitle, fontWeight: 'normal', color: colors.text },
        descriptionStyle: { ...typography.caption, color: colors.text },
        actionButtonStyle: {
          minHeight: sizes.touchTarget,
          justifyContent: 'center',
          borderWidth: 0,
          backgroundColor: colors.accentBackground,
        },
        actionButtonTextStyle: { ...typography.label, fontWeight: 'normal', color: colors.accent },
      }}
    />
  );
}
