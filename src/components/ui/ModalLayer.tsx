import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { registerLayer } from '@/stores/toastPlacement';

import { Column } from './Stack';

interface ModalLayerProps {
  /** Android's back button, and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * On iOS a `Modal` is a view controller, which is not presented while another one is open or
 * closing. Window overlays stack, and leave the system's print and share sheets free to open.
 */
function WindowLayer({ onRequestClose, children }: ModalLayerProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <Column grows collapsable={false} onAccessibilityEscape={onRequestClose}>
        {children}
      </Column>
    </FullWindowOverlay>
  );
}

/** A transparent layer over the whole screen and any earlier layer, open while it is rendered. */
export function ModalLayer({ onRequestClose, children }: ModalLayerProps) {
  useEffect(() => registerLayer(), []);
  // The layer covers the tab bar, so its content must clear the bottom safe area itself.
  const content = (
    <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
  );
  if (Platform.OS === 'ios')
    return <WindowLayer onRequestClose={onRequestClose}>{content}</WindowLayer>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
