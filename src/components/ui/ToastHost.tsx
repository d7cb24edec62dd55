import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster, type ToasterProps } from 'sonner-native';

import { MOTION_DURATION_MS, radii, sizes, spacing, themes, typography } from '@/constants/theme';
import { useToastPlacement } from '@/stores/toastPlacement';

const HEADER_HEIGHT = 72;

const ANIMATION = {
  enter: FadeIn.duration(MOTION_DURATION_MS),
  exit: FadeOut.duration(MOTION_DURATION_MS),
};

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

/**
 * Toasts appear above the keyboard, the footer and the tab bar, where content can scroll clear of
 * them. A sheet or a dialog has its controls there, so they then appear below the header.
 */
function usePlacement(): Pick<ToasterProps, 'position' | 'offset'> {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { footers, layerCount } = useToastPlacement();
  if (layerCount > 0) return { position: 'top-center', offset: insets.top + HEADER_HEIGHT };
  const barHeight = Math.max(sizes.tabBar, ...footers.map(({ height }) => height));
  const offset = Math.max(keyboardHeight, insets.bottom) + barHeight + spacing.sm;
  return { position: 'bottom-center', offset };
}

export function ToastHost() {
  const { width } = useWindowDimensions();
  const placement = usePlacement();
  return (
    <Toaster
      {...placement}
      theme="dark"
      animation={ANIMATION}
      maxFontSizeMultiplier={1.4}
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
