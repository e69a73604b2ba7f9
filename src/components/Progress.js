import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStylesHook, useTheme } from '../theme';
import { Text } from './Text';

const RING_SIZE = 68;
const RING_STROKE_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function getProgressProps(label, percent) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

export function ProgressBar({ label, fraction, color = 'accent', trackColor = 'border' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View {...getProgressProps(label, percent)} style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function ProgressRing({ label, percent, isOnHero = true }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: RING_STROKE_WIDTH, fill: 'none' };

  return (
    <View {...getProgressProps(label, percent)} style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={isOnHero ? colors.heroLine : colors.border} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={isOnHero ? colors.onHero : colors.accent}
              strokeLinecap="round"
              strokeDasharray={`${(RING_LENGTH * percent) / 100} ${RING_LENGTH}`}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" color={isOnHero ? 'onHero' : 'text'} maxFontSizeMultiplier={1.1}>
        {`${percent}%`}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  track: { height: 6, marginVertical: 4, borderRadius: 3, overflow: 'hidden' },
  fill: { height: '100%' },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { transform: [{ rotate: '-90deg' }] },
}));
