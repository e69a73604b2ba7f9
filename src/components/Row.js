import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { space } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The list row: an icon tile (or leading), a title, and a second line of alert ({ text, tone }), then subtitle.
 * At its end is chip, which moves below the text when space is short, or trailing, or a chevron if it has onPress.
 * children go below the text.
 */
export function Row({
  icon,
  leading,
  title,
  titleVariant = 'bodyStrong',
  alert,
  subtitle,
  chip,
  trailing,
  children,
  onPress,
  style,
  ...touchableProps
}) {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.text}>
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(alert || subtitle) && (
          <Text variant="small" color="secondary">
            {alert && (
              <Text variant="smallStrong" color={alert.tone}>
                {alert.text}
              </Text>
            )}
            {alert && subtitle ? ' · ' : ''}
            {subtitle}
          </Text>
        )}
        {children}
        {isNarrow && chip && <View style={styles.wrappedChip}>{chip}</View>}
      </View>
      {!isNarrow && chip}
      {trailing}
      {onPress && !chip && trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  text: { flex: 1, gap: 1 },
  wrappedChip: { flexDirection: 'row', marginTop: space.xs },
});
