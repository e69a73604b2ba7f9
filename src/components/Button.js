import { ActivityIndicator } from 'react-native';

import { CONTROL_HEIGHT, createStylesHook, radius, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onPrimary', secondary: 'text', danger: 'danger' };

/** variant is 'primary', 'secondary' or 'danger'. */
export function Button({ label, onPress, variant = 'primary', icon, trailingIcon, isPending, isDisabled, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'muted' : CONTENT_COLORS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isPending}
      isDisabled={Boolean(isDisabled || isPending)}
      onPress={() => onPress()}
      style={[styles.button, isDisabled ? styles.disabled : styles[variant], style]}
    >
      {isPending ? <ActivityIndicator color={colors[color]} aria-hidden /> : icon && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

/** variant is 'primary', 'secondary' or 'plain'. */
export function IconButton({ icon, label, onPress, variant = 'secondary', isDisabled, children }) {
  const styles = useStyles();
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={() => onPress()} style={[styles.square, styles[variant]]}>
      <Icon name={icon} size={22} color={isDisabled ? 'inputBorder' : CONTENT_COLORS[variant]} />
      {children}
    </Touchable>
  );
}

export function TextButton({ label, accessibleLabel, onPress, color = 'accent', isDisabled }) {
  const styles = useStyles();
  return (
    <Touchable label={accessibleLabel ?? label} isDisabled={isDisabled} onPress={() => onPress()} style={styles.text}>
      <Text variant="smallStrong" color={isDisabled ? 'muted' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  text: { alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  disabled: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
}));
