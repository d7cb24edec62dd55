import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

import { radii, sizes, spacing, themes, typography } from '@/constants/theme';

/** Toasts appear below the header, so that they cover no navigation button. */
const HEADER_HEIGHT = 72;

/** A toast is dark in both themes, so that it stands out from the white cards. */
const colors = themes.dark;

/** The library's own iOS overlay is modal, which confines VoiceOver to the toast. */
function NonModalOverlay({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost() {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      theme="dark"
      position="top-center"
      offset={top + HEADER_HEIGHT}
      visibleToasts={2}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      toastOptions={{
        style: {
          marginHorizontal: Math.max(spacing.lg, (width - sizes.sheetWidth) / 2),
          borderRadius: radii.control,
          borderWidth: 1,
          borderColor: colors.inputBorder,
          backgroundColor: colors.surfaceMuted,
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
