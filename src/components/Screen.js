import { createContext, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { space } from '../theme';
import { QueryPlaceholder } from './QueryPlaceholder';
import { ScreenFrame, ScreenTop, useContentPadding, useRefreshControl } from './ScreenFrame';

/** Provides a function that scrolls a native view of the screen to the top. */
export const ScrollToViewContext = createContext(null);

/** A scrolling screen whose children are stacked with the standard gap. See ScreenTop and ScreenFrame for the props. */
export function Screen({ heading, hasBanner, footer, onRefresh, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const contentPadding = useContentPadding({ hasFooter: Boolean(footer) });

  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - space.lg), animated: !isMotionReduced }),
      ),
    [isMotionReduced],
  );

  return (
    <ScreenFrame footer={footer} onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + space.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={[contentPadding, styles.content]}>
          <ScreenTop heading={heading} hasBanner={hasBanner} />
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

/** A Screen with the query's loading and error states and pull-to-refresh. children is (data) => content. */
export function QueryScreen({ query, offlineText, children, ...screenProps }) {
  return (
    <Screen onRefresh={query.refetch} {...screenProps}>
      {query.data === undefined ? <QueryPlaceholder query={query} offlineText={offlineText} /> : children(query.data)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { gap: space.md },
});
