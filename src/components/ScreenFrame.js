import { createContext, useContext, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, space, useTheme } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { Text } from './Text';

export const IsTabContext = createContext(false);

/** Returns the padding of a screen's scrolling content, clear of the home bar. */
export function useContentPadding({ hasFooter }) {
  const isTab = useContext(IsTabContext);
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: isTab ? 0 : 14,
    paddingBottom: space.xxl + (isTab || hasFooter ? 0 : insets.bottom),
  };
}

export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.muted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

/** The top of a screen's content: heading ({ overline, title, action }) if the screen is a tab, then the banner. */
export function ScreenTop({ heading, hasBanner = true }) {
  const styles = useStyles();
  const isTab = useContext(IsTabContext);

  return (
    <>
      {isTab && heading && (
        <View style={styles.heading}>
          <View style={styles.headingText}>
            <Text variant="overline" color="muted">
              {heading.overline}
            </Text>
            <Text variant="title" role="heading">
              {heading.title}
            </Text>
          </View>
          {heading.action}
        </View>
      )}
      {hasBanner && <ConnectionBanner />}
    </>
  );
}

/** The background and safe area of a screen, with its main action in a footer that stays above the keyboard. */
export function ScreenFrame({ footer, onFooterLayout, children }) {
  const styles = useStyles();
  const isTab = useContext(IsTabContext);
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.frame, isTab && { paddingTop: insets.top }]}>
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={onFooterLayout} style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.md, paddingBottom: 2 },
  headingText: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
