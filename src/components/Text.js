import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../theme';

const HEADING_VARIANTS = ['clock', 'display', 'title'];

/** variant is a key of typography, and color a key of the theme's colors. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      // Text that is already large grows less, as it does in the platforms' own type scales.
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? 1.5 : 2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
