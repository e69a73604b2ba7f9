import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** For use on the hero colour. */
export function BrandMark() {
  return (
    <View style={styles.mark}>
      <IconTile icon="boat" size={32} color="hero" backgroundColor="onHero" />
      <Text variant="heading" color="onHero" style={styles.name}>
        SEABAG
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
  name: { fontSize: 15, letterSpacing: 2.4 },
});
