import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/Progress';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSeaTimeFormatters } from '../../hooks/useSeaTime';
import { space } from '../../theme';

function DayCountBar({ label, value, fraction, caption }) {
  return (
    <View style={styles.bar}>
      <View style={styles.barText}>
        <Text variant="bodyStrong" style={styles.barLabel}>
          {label}
        </Text>
        <Text variant="monoSmall" color="secondary">
          {value}
        </Text>
      </View>
      <ProgressBar label={`${label}, ${value}`} fraction={fraction} />
      {Boolean(caption) && (
        <Text variant="small" color="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

function TotalsSection({ label, totals, totalDayCount }) {
  const { formatDays } = useSeaTimeFormatters();
  return (
    <Section label={label}>
      <Card style={styles.card}>
        {totals.map(({ name, creditedDayCount }) => (
          <DayCountBar
            key={name}
            label={name}
            value={formatDays(creditedDayCount)}
            fraction={creditedDayCount / totalDayCount}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SeaTimeTotals({ seaTime: { totalsByRank, totalsByVesselType, totalDayCount } }) {
  const { t } = useTranslation();
  return (
    <>
      <TotalsSection label={t('seaTime.byRank')} totals={totalsByRank} totalDayCount={totalDayCount} />
      <TotalsSection label={t('seaTime.byVesselType')} totals={totalsByVesselType} totalDayCount={totalDayCount} />
    </>
  );
}

export function RevalidationProgress({ routes }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatCount, formatDays } = useSeaTimeFormatters();

  return (
    <Section label={t('seaTime.revalidation')}>
      <Card style={styles.card}>
        {routes.map(({ id, dayCount, requiredDayCount, windowStart }) => (
          <DayCountBar
            key={id}
            label={t(`seaTime.routes.${id}`)}
            value={`${formatCount(dayCount)} / ${requiredDayCount}`}
            fraction={dayCount / requiredDayCount}
            caption={t('seaTime.routeProgress', {
              days: formatDays(dayCount),
              date: formatDate(windowStart),
              requiredDayCount,
            })}
          />
        ))}
        <Divider />
        <Text variant="small" color="secondary">
          {t('seaTime.revalidationNote')}
        </Text>
      </Card>
    </Section>
  );
}

export function SeaTimeHero({ seaTime }) {
  const { t } = useTranslation();
  const { formatCount, formatDuration } = useSeaTimeFormatters();
  const { totalDayCount } = seaTime;

  return (
    <HeroCard
      overline={t('seaTime.total')}
      title={formatDuration(totalDayCount)}
      titleVariant="display"
      facts={[
        { label: t('seaTime.daysLabel'), value: formatCount(totalDayCount) },
        { label: t('seaTime.contracts'), value: String(seaTime.contracts.length) },
        { label: t('seaTime.vessels'), value: String(seaTime.vesselCount) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  bar: { gap: 2 },
  barText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  barLabel: { maxWidth: '100%' },
});
