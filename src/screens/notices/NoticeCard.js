import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, space } from '../../theme';

const MAX_PREVIEW_LENGTH = 200;

export function NoticeCard({ notice, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, body, isUnread } = notice;
  const time = useFormatters().formatInstant(notice.publishedAt);

  return (
    <Card
      label={[isUnread && t('notices.unread'), title, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <IconTile icon="megaphone-outline" {...(isUnread && { color: 'onPrimary', backgroundColor: 'primary' })} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {body.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ')}
        </Text>
        <Text variant="caption" color="muted" style={styles.time}>
          {time}
        </Text>
      </View>
      {isUnread && <View style={styles.marker} />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  unreadCard: { borderColor: colors.text },
  text: { flex: 1 },
  time: { marginTop: space.xs },
  marker: { width: 9, height: 9, marginTop: 6, borderRadius: 5, backgroundColor: colors.accent },
}));
