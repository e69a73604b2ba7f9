import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** message says what to do next; action is the Button that does it. */
export function EmptyState({ icon, illustration, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile icon={icon} size={64} />}
      <Text variant="subtitle" role="heading" style={[styles.centered, styles.title]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingTop: space.xxl,
    paddingBottom: 2 * space.xxxl,
  },
  centered: { textAlign: 'center' },
  title: { marginTop: space.sm },
  action: { alignSelf: 'stretch', marginTop: space.sm },
});
