import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStylesHook, radius, space, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RING_SPACING = 36;

/** Concentric rings, as on a radar screen, from the top right corner of the parent. */
export function RadarRings({ ringCount = 7 }) {
  const { colors } = useTheme();
  const size = ringCount * RING_SPACING + 24;
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().rings]} aria-hidden>
      <Svg width={size} height={size}>
        {Array.from({ length: ringCount }, (_, index) => (
          <Circle
            key={index}
            cx={size - 16}
            cy={16}
            r={(index + 1) * RING_SPACING}
            fill="none"
            stroke={colors.onHero}
            strokeOpacity={0.1}
          />
        ))}
      </Svg>
    </View>
  );
}

/** facts is a list of { label, value }, spread across the row and wrapped when space is short. */
export function FactRow({ facts, isOnHero = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.facts, isOnHero && styles.factsOnHero]}>
      {facts.map(({ label, value }) => (
        <View key={label} style={styles.fact}>
          <Text variant="overline" color={isOnHero ? 'onHeroMuted' : 'muted'}>
            {label}
          </Text>
          <Text variant="bodyStrong" color={isOnHero ? 'onHero' : 'text'}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The navy card at the top of a screen. aside sits beside the title, and children between it and the facts. */
export function HeroCard({ overline, title, titleVariant = 'title', subtitle, aside, facts, onPress, children }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container {...(onPress && { onPress: () => onPress() })} style={styles.card}>
      <RadarRings />
      <View style={styles.top}>
        <View style={styles.text}>
          <Text variant="overline" color="onHeroMuted">
            {overline}
          </Text>
          <Text variant={titleVariant} color="onHero">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="onHeroMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {aside}
      </View>
      {children}
      {facts && <FactRow facts={facts} isOnHero />}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 14, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.hero, overflow: 'hidden' },
  rings: { alignItems: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  factsOnHero: { borderTopColor: colors.heroLine },
  fact: { maxWidth: '100%' },
}));
