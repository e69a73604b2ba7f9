import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { space } from '../../theme';

/** An amount that does not fit beside its label moves below it, whole. */
export function AmountRow({ label, text, isTotal = false, isCompact = false, color }) {
  const labelVariants = isCompact ? ['small', 'smallStrong'] : ['body', 'bodyStrong'];
  return (
    <View accessible style={[styles.row, !isCompact && styles.padded]}>
      <Text
        variant={labelVariants[Number(isTotal)]}
        color={isCompact && !isTotal ? 'secondary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isCompact && !isTotal ? 'monoSmall' : 'mono'} color={color} style={styles.amount}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  padded: { paddingHorizontal: 14, paddingVertical: 11 },
  label: { flexShrink: 1 },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
