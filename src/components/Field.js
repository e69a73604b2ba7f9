import { useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { CONTROL_HEIGHT, createStylesHook, radius, space } from '../theme';
import { Icon } from './Icon';
import { ScrollToViewContext } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A label, a control, and below it the error (a string) or else the hint ({ text, tone?, icon? }).
 * ref gets focus(), which react-hook-form calls on the first invalid field: it scrolls there and calls onFocusRequest.
 */
export function Field({ ref, label, isRequired, action, error, hint, onFocusRequest, children }) {
  const styles = useStyles();
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));

  useImperativeHandle(ref, () => ({
    focus() {
      scrollToView?.(viewRef.current);
      onFocusRequest?.();
    },
  }));

  const note = error ? { text: error, tone: 'danger' } : hint;
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {Boolean(label) && (
        <View style={styles.labelRow}>
          <Text variant="smallStrong" color="secondary" style={styles.flexible}>
            {isRequired ? `${label}\u00a0*` : label}
          </Text>
          {action}
        </View>
      )}
      {children}
      {note && (
        <View style={styles.note}>
          {note.icon && <Icon name={note.icon} size={16} color={note.tone ?? 'secondary'} />}
          <Text variant="small" color={note.tone ?? 'secondary'} style={styles.flexible}>
            {note.text}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Returns the style of a control's box, whose border shows an error, a warning hint or focus. */
export function useControlStyle({ error, hint, isFocused, isReadOnly }) {
  const styles = useStyles();
  return [
    styles.control,
    hint?.tone === 'warning' && styles.warning,
    isFocused && styles.focused,
    Boolean(error) && styles.invalid,
    isReadOnly && styles.readOnly,
  ];
}

/** A field that shows text, or else placeholder, and opens a picker when pressed. */
export function PickerField({ text, placeholder, icon, trailingIcon, isReadOnly, onPress, ...fieldProps }) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${text || placeholder}`}
        isDisabled={isReadOnly}
        onPress={() => onPress()}
        style={useControlStyle({ ...fieldProps, isReadOnly })}
      >
        {icon && <Icon name={icon} />}
        <Text color={text ? 'text' : 'muted'} style={[styles.flexible, styles.value]}>
          {text || placeholder}
        </Text>
        {!isReadOnly && <Icon name={trailingIcon} size={18} />}
      </Touchable>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flexible: { flex: 1 },
  value: { paddingVertical: space.sm },
  note: { flexDirection: 'row', gap: 6 },
  control: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  warning: { borderColor: colors.warning },
  focused: { borderColor: colors.text, borderWidth: 2, paddingHorizontal: space.md - 1 },
  invalid: { borderColor: colors.danger, borderWidth: 2, paddingHorizontal: space.md - 1 },
  readOnly: { backgroundColor: colors.inset, borderColor: colors.border },
}));
