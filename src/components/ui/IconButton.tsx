import { radii, sizes } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'circle' | 'accent' | 'plain';
  isActive?: boolean;
}

const ICON_COLORS = { circle: 'text', accent: 'accent', plain: 'textSecondary' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  isActive,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={isActive ? 'accent' : ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  accent: { borderRadius: radii.control, backgroundColor: colors.accentBackground },
  plain: {},
}));
