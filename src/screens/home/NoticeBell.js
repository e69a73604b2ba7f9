import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Button';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { createStylesHook } from '../../theme';

export function NoticeBell({ unreadCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const hasUnread = unreadCount > 0;

  return (
    <IconButton
      icon="notifications-outline"
      label={hasUnread ? t('home.unreadNotices', { count: unreadCount }) : t('home.openNotices')}
      onPress={() => openScreen('Notices')}
    >
      {hasUnread && <View style={styles.marker} />}
    </IconButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
}));
