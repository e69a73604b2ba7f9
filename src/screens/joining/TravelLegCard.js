import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { calculateLegDurationMinutes } from '../../lib/travel';
import { space } from '../../theme';

const MODE_ICONS = { flight: 'airplane', train: 'train', bus: 'bus', car: 'car', boat: 'boat' };

function LegEnd({ code, name, time, dateText, textAlign }) {
  return (
    <View accessible style={styles.end}>
      <Text variant={code ? 'title' : 'heading'} style={{ textAlign }}>
        {code || name}
      </Text>
      {Boolean(time) && (
        <Text variant="mono" style={{ textAlign }}>
          {time}
        </Text>
      )}
      {Boolean(code) && (
        <Text variant="small" color="secondary" style={{ textAlign }}>
          {name}
        </Text>
      )}
      {Boolean(dateText) && (
        <Text variant="smallStrong" color="warning" style={{ textAlign }}>
          {dateText}
        </Text>
      )}
    </View>
  );
}

export function TravelLegCard({ leg }) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const isNarrow = useIsNarrow();
  const durationMinutes = calculateLegDurationMinutes(leg);
  const durationText =
    durationMinutes > 0 &&
    t('joining.duration', { hours: Math.floor(durationMinutes / 60), minutes: durationMinutes % 60 });
  const arrivesOnAnotherDate = Boolean(leg.arrivalDate) && leg.arrivalDate !== leg.departureDate;
  const modeName = t([`joining.modes.${leg.mode}`, 'joining.modes.other']);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text variant="overline" color="muted">
          {`${modeName} · ${formatDate(leg.departureDate, 'ddd')} ${formatShortDate(leg.departureDate)}`}
        </Text>
        {Boolean(leg.bookingReference) && (
          <Text variant="monoSmall" selectable>
            {t('joining.reference', { reference: leg.bookingReference })}
          </Text>
        )}
      </View>
      <View style={styles.route}>
        <LegEnd code={leg.fromCode} name={leg.fromName} time={leg.departureTime} textAlign="left" />
        <View style={styles.middle}>
          <Icon name={MODE_ICONS[leg.mode] ?? 'arrow-forward'} size={22} color="accent" />
          {!isNarrow && durationText && (
            <Text variant="caption" color="muted">
              {durationText}
            </Text>
          )}
        </View>
        <LegEnd
          code={leg.toCode}
          name={leg.toName}
          time={leg.arrivalTime}
          dateText={arrivesOnAnotherDate && t('joining.arrivesOn', { date: formatShortDate(leg.arrivalDate) })}
          textAlign="right"
        />
      </View>
      <Divider />
      <View style={styles.line}>
        {Boolean(leg.carrier || leg.number) && (
          <Text variant="smallStrong" style={styles.carrier}>
            {[leg.carrier, leg.number].filter(Boolean).join(' · ')}
          </Text>
        )}
        <Text variant="small" color="muted">
          {[isNarrow && durationText, t('joining.localTimes')].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm + 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  route: { flexDirection: 'row', gap: space.sm },
  end: { flex: 1, gap: 2 },
  middle: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  carrier: { flexShrink: 1 },
});
