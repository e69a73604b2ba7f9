import { Ionicons } from '@react-native-vector-icons/ionicons';

import { useTheme } from '../theme';

/** Decorative: the control or text next to it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
