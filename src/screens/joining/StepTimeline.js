import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook, space, useTheme } from '../../theme';

const MARKER_SIZE = 24;
const STATE_STYLES = {
  done: { tone: 'success', icon: 'checkmark' },
  blocked: { tone: 'danger', icon: 'alert' },
  in_progress: { tone: 'info', icon: 'ellipsis-horizontal' },
};

function Step({ step: { name, state, note, updatedAt }, isLast }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { tone, icon } = STATE_STYLES[state] ?? {};
  const statusText = state === 'pending' ? t('joining.notStarted') : formatInstant(updatedAt);

  return (
    <View accessible style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.marker, tone ? { backgroundColor: colors[tone] } : styles.emptyMarker]}>
          {icon && <Icon name={icon} size={15} color="surface" />}
        </View>
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.content, isNarrow && styles.stacked, !isLast && styles.spaced]}>
        <View style={!isNarrow && styles.text}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="secondary">
            {note || statusText}
          </Text>
        </View>
        <Chip tone={tone} label={t([`joining.states.${state}`, 'joining.states.pending'])} />
      </View>
    </View>
  );
}

export function StepTimeline({ steps }) {
  return (
    <Card>
      {steps.map((step, index) => (
        <Step key={step.id} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMarker: { borderWidth: 2, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, backgroundColor: colors.inputBorder },
  doneConnector: { backgroundColor: colors.success },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.xs, paddingTop: 1 },
  stacked: { flexDirection: 'column' },
  spaced: { paddingBottom: space.md },
  text: { flex: 1 },
}));
