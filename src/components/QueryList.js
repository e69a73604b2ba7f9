import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { RowGroupCell } from './Card';
import { QueryPlaceholder } from './QueryPlaceholder';
import { ScreenFrame, ScreenTop, useContentPadding, useRefreshControl } from './ScreenFrame';
import { SectionLabel } from './Section';

function flattenSections(sections) {
  return sections.flatMap(({ label, items }) =>
    items.map((item, index) => ({ item, label, isFirst: index === 0, isLast: index === items.length - 1 })),
  );
}

/**
 * A virtualised list screen with the query's loading, error and empty states and pull-to-refresh.
 * sections is a list of { label?, items }, and each item has an id. With isGrouped, a section's rows share one card;
 * otherwise renderItem(item) draws its own. header and listFooter scroll with the list once the query has data.
 */
export function QueryList({
  query,
  sections,
  renderItem,
  isGrouped = false,
  emptyState,
  offlineText,
  heading,
  hasBanner,
  header,
  listFooter,
  footer,
  onEndReached,
}) {
  const isLoaded = query.data !== undefined;
  const cells = useMemo(() => (isLoaded ? flattenSections(sections) : []), [isLoaded, sections]);

  function renderCell({ item: { item, label, isFirst, isLast } }) {
    return (
      <View style={(isLast || !isGrouped) && styles.spaced}>
        {isFirst && Boolean(label) && <SectionLabel title={label} style={styles.label} />}
        {isGrouped ? (
          <RowGroupCell isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </RowGroupCell>
        ) : (
          renderItem(item)
        )}
      </View>
    );
  }

  return (
    <ScreenFrame footer={footer}>
      <FlatList
        data={cells}
        keyExtractor={({ item }) => item.id}
        renderItem={renderCell}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={useRefreshControl(query.refetch)}
        contentContainerStyle={useContentPadding({ hasFooter: Boolean(footer) })}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTop heading={heading} hasBanner={hasBanner} />
            {isLoaded && header}
            {/* Adds the gap below the header only when the header has content. */}
            <View />
          </View>
        }
        ListEmptyComponent={isLoaded ? emptyState : <QueryPlaceholder query={query} offlineText={offlineText} />}
        ListFooterComponent={isLoaded ? listFooter : null}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  spaced: { marginBottom: space.md },
  label: { marginBottom: space.sm },
});
