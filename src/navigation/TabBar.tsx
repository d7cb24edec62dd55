import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { createStyles } from '@/hooks/useTheme';

import type { TabParamList } from './types';

const ICONS = {
  Home: 'home',
  Customers: 'business',
  Items: 'cube',
  Transactions: 'receipt',
} as const;

/** A bar at the bottom of a phone, and a rail at the side of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRail = useIsTablet();
  return (
    <View
      role="tablist"
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top + spacing.md }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isRail && <Logo size={44} />}
      {state.routes.map((route, index) => {
        // React Navigation types a custom tab bar's route names as plain strings.
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <Icon
              name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  rail: {
    width: 96,
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.surface,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  tab: { minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 3 },
  // Each tab grows from the width of its label, so that the longest label keeps a margin at 320 dp.
  barTab: { flexGrow: 1, paddingHorizontal: spacing.sm },
  railTab: { alignSelf: 'stretch' },
}));
