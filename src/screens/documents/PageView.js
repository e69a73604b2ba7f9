import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDevice } from '../../hooks/useAppContext';
import { useFileUri } from '../../hooks/useScans';
import { calculateRegionZoom, fitPage } from '../../lib/pageZoom';
import { createStylesHook } from '../../theme';
import { UnreadableScan } from './ScanPlaceholder';

const A4_ASPECT_RATIO = 210 / 297;
const ZOOMED_PAGE_BOUNDS = { width: 720, height: 1020 };
const HIGHLIGHT_MARGIN = 0.008;

const formatPercent = (fraction) => `${100 * fraction}%`;

function getHighlightBox({ x, y, width, height }) {
  return {
    left: formatPercent(x - HIGHLIGHT_MARGIN),
    top: formatPercent(y - HIGHLIGHT_MARGIN),
    width: formatPercent(width + 2 * HIGHLIGHT_MARGIN),
    height: formatPercent(height + 2 * HIGHLIGHT_MARGIN),
  };
}

function ZoomedPage({ uri, isPdf, pageIndex, region, frame, onError }) {
  const styles = useStyles();
  const { PdfPage } = useDevice().media;
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const page = fitPage(frame, aspectRatio);
  const zoomedPage = fitPage(ZOOMED_PAGE_BOUNDS, aspectRatio);
  const maxScale = zoomedPage.width / page.width;
  const { scale, x, y } = calculateRegionZoom({ frame, page, region, maxScale });
  // The page is laid out at full zoom and scaled down, so that a zoomed region is sharp.
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x) }, { translateY: withTiming(y) }, { scale: withTiming(scale / maxScale) }],
  }));
  const handleLoad = ({ width, height }) => width > 0 && height > 0 && setAspectRatio(width / height);

  return (
    <Animated.View style={[zoomedPage, zoomStyle]}>
      {isPdf ? (
        <PdfPage uri={uri} pageIndex={pageIndex} onLoad={handleLoad} onError={onError} />
      ) : (
        <Image
          source={uri}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel=""
          onLoad={({ source }) => handleLoad(source)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {region && <View style={[styles.highlight, getHighlightBox(region), { borderWidth: (2 * maxScale) / scale }]} />}
    </Animated.View>
  );
}

/** One page of a stored file, filling its parent. With region, it zooms to that part of the page and outlines it. */
export function PageView({ path, isPdf, pageIndex, region }) {
  const styles = useStyles();
  const uri = useFileUri(path);
  const [frame, setFrame] = useState(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return <UnreadableScan />;
  }
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      {uri && frame && (
        <ZoomedPage {...{ uri, isPdf, pageIndex, region, frame }} onError={() => setIsUnreadable(true)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  highlight: { position: 'absolute', borderRadius: 8, borderColor: colors.hero },
}));
