import { StyleSheet } from 'react-native';

import { space } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Checkbox({ ref, label, value, onChange, error, isReadOnly, variant = 'body' }) {
  const uncheckedColor = error ? 'danger' : 'muted';
  return (
    <Field ref={ref} error={error}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={Boolean(value)}
        isDisabled={isReadOnly}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'text' : uncheckedColor} />
        <Text variant={variant} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
