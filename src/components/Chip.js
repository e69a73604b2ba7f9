import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '../theme';
import { Text } from './Text';

/** tone is 'neutral', 'success', 'warning', 'danger' or 'info'. */
export function Chip({ label, tone = 'neutral' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="overline" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: space.sm - 1,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1, letterSpacing: 0.6 },
});
