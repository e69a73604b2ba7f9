import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFlag } from '../../hooks/useUser';
import { countExpiringDocuments, countOpenForms } from '../../lib/attention';
import { space } from '../../theme';

const MIN_TILE_WIDTH = 84;

/** counts is { totalCount, lateCount? }, or undefined until its resource has loaded. */
function MetricTile({ name, flag, screen, icon, counts }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { fontScale } = useWindowDimensions();
  const title = t(`home.metrics.${name}.title`);
  const isLate = counts?.lateCount > 0;
  const detail = t(`home.metrics.${name}.${isLate ? 'late' : 'detail'}`, { count: counts?.lateCount });

  if (!useFlag(flag)) {
    return null;
  }
  return (
    <Card
      label={counts ? `${title}: ${counts.totalCount}, ${detail}` : `${title}: ${t('home.notLoaded')}`}
      onPress={() => openScreen(screen)}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.top}>
        <Text variant="title" color={counts ? 'text' : 'muted'}>
          {counts?.totalCount ?? '–'}
        </Text>
        <Icon name={icon} size={18} color="secondary" />
      </View>
      <Text variant="smallStrong">{title}</Text>
      <Text variant={isLate ? 'captionStrong' : 'caption'} color={isLate ? 'danger' : 'secondary'}>
        {detail}
      </Text>
    </Card>
  );
}

/** Each prop is undefined until its resource has loaded. */
export function MetricGrid({ forms, documents, notices }) {
  const today = useToday();
  return (
    <View style={styles.grid}>
      <MetricTile
        name="tasks"
        flag="tasks"
        screen="Tasks"
        icon="checkbox-outline"
        counts={forms && countOpenForms(forms, today)}
      />
      <MetricTile
        name="expiring"
        flag="documents"
        screen="Documents"
        icon="time-outline"
        counts={documents && countExpiringDocuments(documents, today)}
      />
      <MetricTile
        name="notices"
        flag="notices"
        screen="Notices"
        icon="megaphone-outline"
        counts={notices && { totalCount: notices.unreadCount }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, gap: 2, padding: space.md, paddingRight: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingRight: space.xs },
});
