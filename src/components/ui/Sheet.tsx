import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useIsAppLocked } from '@/stores/appLock';

import { ModalLayer } from './ModalLayer';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[props.style, useStyles().backdrop]}
    />
  );
}

/** A bottom sheet as tall as its content. Text input belongs in a `Dialog` or on a screen. */
export function Sheet({ isOpen, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - sizes.sheetWidth) / 2);
  const isAppLocked = useIsAppLocked();
  if (!isOpen || isAppLocked) return null;
  return (
    <ModalLayer onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          // The padding for over-drag can be scrolled into view when the content changes.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={insets.top + spacing.xxl}
          animationConfigs={{ duration: MOTION_DURATION_MS }}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal: sideMargin }}
          onClose={onClose}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

// The library's own background and handle carry accessibility labels in English only.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
}));
