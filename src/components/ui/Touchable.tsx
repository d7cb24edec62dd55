import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE: ViewStyle = { opacity: 0.6 };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a look of its own, which dims while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
