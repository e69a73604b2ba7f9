import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { countDaysBetween } from '../../lib/dates';
import { getVacancyStatus } from '../../lib/vacancies';
import { space } from '../../theme';

const STATUS_TONES = { open: 'info', closing: 'warning', applied: 'success' };

function Detail({ icon, text }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color="secondary" />
      <Text variant="small" color="secondary" style={styles.shrinking}>
        {text}
      </Text>
    </View>
  );
}

export function VacancyCard({ vacancy, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate, getDateOfInstant } = useFormatters();
  const today = useToday();
  const { rank, vesselType, joinWindow, closesAt, appliedAt } = vacancy;
  const status = getVacancyStatus(vacancy, today);
  const statusText = t(`vacancies.status.${status}`, { count: countDaysBetween(today, closesAt) });
  const joinText = t('vacancies.join', { window: joinWindow });
  const dateText = appliedAt
    ? t('vacancies.appliedOn', { date: formatShortDate(getDateOfInstant(appliedAt)) })
    : t(status === 'closed' ? 'vacancies.closedOn' : 'vacancies.applyBefore', { date: formatShortDate(closesAt) });

  return (
    <Card label={[rank, vesselType, statusText, joinText, dateText].join(', ')} onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Text variant="overline" color="muted" style={styles.shrinking}>
          {vesselType}
        </Text>
        <Chip label={statusText} tone={STATUS_TONES[status]} />
      </View>
      <Text variant="subtitle">{rank}</Text>
      <View style={styles.details}>
        <Detail icon="boat-outline" text={joinText} />
        <Detail icon="time-outline" text={dateText} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs, marginTop: space.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
});
