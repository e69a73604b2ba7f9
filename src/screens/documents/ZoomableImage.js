import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '../../components/Button';
import { clampOffset, fitPage } from '../../lib/pageZoom';
import { space } from '../../theme';

const MAX_ZOOM = 5;
const ZOOM_STEP = 2;

/** Pinch, drag and double-tap, with buttons for those who cannot use the gestures. */
export function ZoomableImage({ uri, label, onError }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const page = fitPage(frame, aspectRatio);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the zoom multiplied by factor about a point of the frame, by default its centre, then moved by the offset. */
  function calculateZoom({ factor = 1, focalX, focalY, offsetX = 0, offsetY = 0 }) {
    'worklet';
    const current = zoom.get();
    const scale = Math.min(MAX_ZOOM, Math.max(1, current.scale * factor));
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX === undefined ? 0 : focalX - frame.width / 2) * (1 - ratio) + offsetX;
    const y = current.y * ratio + (focalY === undefined ? 0 : focalY - frame.height / 2) * (1 - ratio) + offsetY;
    return {
      scale,
      x: clampOffset(x, page.width * scale, frame.width),
      y: clampOffset(y, page.height * scale, frame.height),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(calculateZoom({ factor: scaleChange, focalX, focalY }));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        zoom.set(calculateZoom({ offsetX: changeX, offsetY: changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        zoom.set(withTiming(calculateZoom({ factor: zoom.get().scale > 1 ? 0 : ZOOM_STEP, focalX: x, focalY: y })));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const zoomBy = (factor) => zoom.set(withTiming(calculateZoom({ factor })));

  return (
    <View style={styles.container} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.container}>
          <Animated.View style={[styles.container, zoomStyle]}>
            <Image
              accessible
              source={uri}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={label}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton icon="remove" label={t('documents.scan.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="add" label={t('documents.scan.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: space.md, bottom: space.md, flexDirection: 'row', gap: space.sm },
});
