import { FlatList, StyleSheet, View } from 'react-native';

import { RowGroupCell } from '../../components/Card';
import { useContentPadding } from '../../components/ScreenFrame';
import { space } from '../../theme';

/** A virtualised card of cities. Other props go to FlatList. */
export function CityList({ cities, renderCity, header, ...listProps }) {
  return (
    <FlatList
      data={cities}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding({ hasFooter: false })}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === cities.length - 1}>
          {renderCity(item, index)}
        </RowGroupCell>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
});
