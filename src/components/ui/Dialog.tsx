import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import { createStyles } from '@/hooks/useTheme';
import { useIsAppLocked } from '@/stores/appLock';

import { ModalLayer } from './ModalLayer';
import { Column } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centred dialog that stays above the keyboard. It is open while it is rendered. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingVertical = Math.max(top, bottom, spacing.xl);
  const scrollRef = useRef<ScrollView>(null);
  useKeyboardScroll(() => scrollRef.current);
  if (useIsAppLocked()) return null;
  return (
    <ModalLayer onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.centered, { paddingVertical }]}
        >
          <Column gap="lg" style={styles.dialog}>
            <Column gap="sm">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="textSecondary">{message}</Text> : null}
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
