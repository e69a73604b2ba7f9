import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';

/** The base of every control. Without a label, screen readers read its text. */
export function Touchable({ role = 'button', label, isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
