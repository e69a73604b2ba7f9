import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../lib/limits';
import { MIN_TOUCH_SIZE, typography, useTheme } from '../theme';
import { Field, useControlStyle } from './Field';
import { Icon } from './Icon';

/**
 * Takes Field's props and TextInput's, with onChange(text), so react-hook-form's field can be spread onto it.
 * With isGrowing it starts as one line and grows with its text.
 */
export function TextField({
  ref,
  name: _name,
  label,
  isRequired,
  error,
  hint,
  icon,
  variant = 'body',
  isReadOnly,
  isGrowing,
  value,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = typography[variant];

  return (
    <Field {...{ ref, label, isRequired, error, hint }} onFocusRequest={() => inputRef.current.focus()}>
      <View style={useControlStyle({ error, hint, isFocused, isReadOnly })}>
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value ?? ''}
          readOnly={isReadOnly}
          maxLength={MAX_NAME_LENGTH}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          multiline={isGrowing}
          style={[
            styles.input,
            { fontFamily, fontSize, color: colors.text },
            isGrowing && styles.growing,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows focus.
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  growing: { paddingVertical: 12 },
  multiline: { minHeight: 84, paddingVertical: 12, textAlignVertical: 'top' },
});
