import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStylesHook, radius, space } from '../theme';
import { Touchable } from './Touchable';

export function Card({ onPress, label, style, children }) {
  const styles = useStyles();
  const cardStyle = [styles.frame, styles.padded, style];
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's part of a RowGroup, for a virtualised list. */
export function RowGroupCell({ isFirst, isLast, children }) {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => {
  const surface = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, overflow: 'hidden' };
  return {
    frame: { ...surface, borderRadius: radius.card },
    padded: { padding: space.lg },
    divider: { height: 1, backgroundColor: colors.border },
    cell: { ...surface, borderTopWidth: 0 },
    firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  };
});
