import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '../theme';
import { Text } from './Text';

/** The small uppercase label above a group. */
export function SectionLabel({ title, style }) {
  return (
    <Text variant="overline" color="muted" role="heading" style={[styles.label, style]}>
      {title}
    </Text>
  );
}

/** A group under a heavy title, which may have an action such as a TextButton, or under a small label. */
export function Section({ title, label, action, children }) {
  return (
    <View style={title ? null : styles.labelledSection}>
      {title ? (
        <View style={styles.heading}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      ) : (
        <SectionLabel title={label} />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelledSection: { gap: space.sm },
  label: { marginTop: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  content: { gap: space.md },
});
