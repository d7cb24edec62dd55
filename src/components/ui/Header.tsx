import { useNavigation } from '@react-navigation/native';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** A search field, chips or a segmented control below the title. */
  children?: ReactNode;
}

interface HeaderProps extends PageHeaderProps {
  subtitle?: string;
  /** False in a tablet's detail pane. */
  hasBackButton?: boolean;
}

/** The white bar below the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <Column gap="md" style={[useStyles().bar, { paddingTop }]}>
      {children}
    </Column>
  );
}

/** The header of a tab, with a large title. */
export function PageHeader({ title, actions, children }: PageHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <Row gap="sm" style={styles.titleRow}>
        <Column grows>
          <Text role="heading" variant="pageTitle" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      {children}
    </HeaderBar>
  );
}

/** The header of a stack screen, with a centred title. */
export function Header({ title, subtitle, actions, hasBackButton = true, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <HeaderBar>
      <Row gap="sm" style={styles.titleRow}>
        <Row style={styles.side}>
          {hasBackButton && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
          )}
        </Row>
        <Column grows>
          <Text role="heading" variant="header" align="center" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="sm" justify="flex-end" style={styles.side}>
          {actions}
        </Row>
      </Row>
      {Children.toArray(children).length > 0 ? (
        <Column gap="md" style={styles.controls}>
          {children}
        </Column>
      ) : null}
    </HeaderBar>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titleRow: { minHeight: sizes.touchTarget },
  controls: { width: '100%', maxWidth: sizes.contentWidth - 2 * spacing.lg, alignSelf: 'center' },
  side: { minWidth: sizes.touchTarget },
}));
