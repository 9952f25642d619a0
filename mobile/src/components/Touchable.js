import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout.js';

/** The base of every control: a Pressable with a role, the minimum touch size and a pressed state. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.touchable, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
