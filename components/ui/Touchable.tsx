import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getKeyboardProps } from './accessibilityProps';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` that shows its pressed and disabled states. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps) {
  const { disabled } = pressableProps;
  // Pressable handles the space key only for the button role.
  const keyboardProps = role === 'button' || disabled ? {} : getKeyboardProps({ ' ': onPress });
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keyboardProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
