import { View } from 'react-native';

import { createStylesHook, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between views. options is a list of { value, label }. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="smallStrong" color={isSelected ? 'onPrimary' : 'secondary'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.control, backgroundColor: colors.inset },
  segment: { flex: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.control - 2 },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
