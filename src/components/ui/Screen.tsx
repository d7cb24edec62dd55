import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type RefreshControlProps, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import { createStyles } from '@/hooks/useTheme';
import { registerFooter } from '@/stores/toastPlacement';

import { Column } from './Stack';

interface ScreenProps {
  header: ReactNode;
  /** The content of the fixed bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const ContentInsetContext = createContext(0);

/** Returns the style of scrolling content: page margins, a readable width and the safe area. */
export function useContentStyle() {
  const paddingBottom = useContext(ContentInsetContext) + spacing.lg;
  return { ...useStyles().content, paddingBottom };
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  const bottomInset = isInsideTabs && !isTablet ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      {header}
      <ContentInsetContext value={footer ? 0 : bottomInset}>
        <Column grows>{children}</Column>
      </ContentInsetContext>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function Footer({ bottomInset, children }: { bottomInset: number; children: ReactNode }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isFocused) return registerFooter(height - bottomInset);
  }, [isFocused, height, bottomInset]);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      <Column gap="sm" style={styles.footerContent}>
        {children}
      </Column>
    </View>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Leaves room for two columns. */
  isWide?: boolean;
}

export function ScrollContent({ children, refreshControl, isWide }: ScrollContentProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  useKeyboardScroll(() => scrollRef.current);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[useContentStyle(), styles.cards, isWide && styles.wide]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  wide: { maxWidth: sizes.contentWidth * 1.5 },
  cards: { flexGrow: 1, gap: spacing.md },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
  footerContent: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
