import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/Text';
import { createStylesHook, radius, space } from '../../theme';

export const CODE_LENGTH = 6;

/** One real input over six drawn boxes, so that paste, autofill and screen readers work as for any field. */
export function CodeInput({ label, value, onChange, isInvalid }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isInvalid && styles.invalid, isFocused && index === value.length && styles.focused]}
          >
            <Text variant="monoLarge" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
  },
  focused: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
