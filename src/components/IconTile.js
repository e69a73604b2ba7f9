import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, size = 40, color = 'text', backgroundColor = 'inset' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[backgroundColor] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
