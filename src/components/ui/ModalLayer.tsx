import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  /** Covers any other open layer. iOS presents one modal at a time, so this uses its window. */
  isTopmost?: boolean;
  /** Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole screen. It is open while it is rendered. */
export function ModalLayer({ isTopmost, onRequestClose, children }: ModalLayerProps) {
  if (isTopmost && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
