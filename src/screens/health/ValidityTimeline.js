import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { createTimelineScale } from '../../lib/contractValidity';
import { createStylesHook, space } from '../../theme';

const formatPercent = (fraction) => `${100 * fraction}%`;

function Span({ start, end, style }) {
  const styles = useStyles();
  const position = { left: formatPercent(start), width: formatPercent(end - start) };
  return end > start ? <View style={[styles.span, style, position]} /> : null;
}

/** One record's validity over the contract's band, and the gap up to requiredDate. The row's text says the same. */
export function ValidityBar({ contract, expiryDate, requiredDate }) {
  const styles = useStyles();
  const getPosition = createTimelineScale(contract, useToday());
  return (
    <View aria-hidden style={styles.track}>
      <Span start={getPosition(contract.plannedJoin)} end={getPosition(contract.plannedSignOff)} style={styles.band} />
      <View style={styles.baseline} />
      <Span start={getPosition(expiryDate)} end={getPosition(requiredDate)} style={styles.gap} />
      <Span start={0} end={getPosition(expiryDate)} style={styles.valid} />
    </View>
  );
}

/** The time axis of the bars below it, with the same width and scale. */
export function ValidityAxis({ contract }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const getPosition = createTimelineScale(contract, useToday());
  const signOffPosition = getPosition(contract.plannedSignOff);
  const signOffStyle =
    signOffPosition < 0.5
      ? { marginLeft: formatPercent(signOffPosition) }
      : { marginRight: formatPercent(1 - signOffPosition), textAlign: 'right' };

  return (
    <Card style={styles.axis}>
      <View aria-hidden>
        <Text variant="captionStrong" color="secondary">
          {t('validity.today')}
        </Text>
        <View style={styles.track}>
          <View style={styles.baseline} />
          <View style={styles.todayTick} />
          <Span start={getPosition(contract.plannedJoin)} end={signOffPosition} style={styles.band} />
        </View>
        <Text variant="captionStrong" color="accent" style={[styles.signOffLabel, signOffStyle]}>
          {formatDate(contract.plannedSignOff)}
        </Text>
      </View>
      <View aria-hidden style={styles.legend}>
        {Object.entries({ contract: styles.band, valid: styles.valid, gap: styles.gap }).map(([name, style]) => (
          <View key={name} style={styles.legendItem}>
            <View style={[style, styles.swatch]} />
            <Text variant="caption" color="secondary">
              {t(`validity.legend.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  axis: { gap: space.xs, paddingHorizontal: 14, paddingVertical: space.md },
  track: { height: 20, marginTop: space.xs, justifyContent: 'center' },
  baseline: { height: 1, backgroundColor: colors.inputBorder },
  todayTick: { position: 'absolute', width: 2, height: 20, backgroundColor: colors.secondary },
  span: { position: 'absolute' },
  band: {
    height: 20,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.infoTint,
  },
  valid: { height: 8, borderRadius: 2, backgroundColor: colors.success },
  gap: { height: 8, borderRadius: 2, borderWidth: 1.5, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  signOffLabel: { marginVertical: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 18, maxHeight: 14 },
}));
