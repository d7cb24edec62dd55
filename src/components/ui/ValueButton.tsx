import { Keyboard } from 'react-native';

import { useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueButtonProps {
  label: string;
  value: string;
  icon: IconName;
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field's box that shows a value and opens its picker. */
export function ValueButton({
  label,
  value,
  icon,
  isExpanded,
  isDisabled,
  onPress,
}: ValueButtonProps) {
  const styles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.box,
        styles.padded,
        isExpanded && styles.focused,
        isDisabled && styles.disabled,
      ]}
    >
      <Column grows>
        <Text variant="input">{value}</Text>
      </Column>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}
