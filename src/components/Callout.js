import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormatters } from '../hooks/useFormatters';
import { radius, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  neutral: 'time-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
};

/** A tinted message. One with tone 'danger' is announced. children, such as text buttons, go below the text. */
export function Callout({ tone = 'info', icon = TONE_ICONS[tone], title, message, onPress, children }) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? (title ?? message) : null);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.callout, { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.text}>
        {Boolean(title) && <Text variant="smallStrong">{title}</Text>}
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </Container>
  );
}

/** Shows the error of useAction, if there is one. */
export function ErrorCallout({ error }) {
  const { formatError } = useFormatters();
  return error ? <Callout tone="danger" message={formatError(error)} /> : null;
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: space.md, borderWidth: 1, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
});
