import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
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
    </Modal>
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
