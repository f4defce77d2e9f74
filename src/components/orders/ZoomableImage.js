import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';
import Row from '../layout/Row';
import { MOST_ZOOM, placeImage, WHOLE_IMAGE, zoomedBy } from './placeImage';

const ZOOM_STEP = 1.5;

/** An image to pinch and drag, with buttons that zoom and rotate it. */
const ZoomableImage = ({ uri, size, label }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(WHOLE_IMAGE);
  const { zoom, turns, x, y, width, height } = placeImage(size, frame, view);

  const change = next => setView(current => placeImage(size, frame, next(current)));
  const zoomBy = factor => change(current => zoomedBy(current, factor));
  const pinch = usePinchGesture({ onUpdate: ({ scaleChange }) => zoomBy(scaleChange) });
  const drag = usePanGesture({
    // Until it is zoomed, a drag scrolls the page around it.
    enabled: zoom > 1,
    onUpdate: ({ changeX, changeY }) =>
      change(current => ({ ...current, x: current.x + changeX, y: current.y + changeY })),
  });
  const gesture = useSimultaneousGestures(pinch, drag);
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${turns * 90}deg` }];

  // On Android a dialog lies outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMethod="scale"
            style={[styles.image, { width, height, transform }]}
          />
        </View>
      </GestureDetector>
      <Row wrap gap={1} justify="center">
        <IconButton
          repeats
          icon="magnify-minus-outline"
          label={t('review.viewer.zoomOut')}
          disabled={zoom === 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <Text variant="secondary">{format.percent(zoom)}</Text>
        <IconButton
          repeats
          icon="magnify-plus-outline"
          label={t('review.viewer.zoomIn')}
          disabled={zoom === MOST_ZOOM}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          repeats
          icon="rotate-right"
          label={t('review.viewer.rotate')}
          onPress={() => setView({ ...WHOLE_IMAGE, turns: turns + 1 })}
        />
        <IconButton
          icon="fit-to-screen"
          label={t('review.viewer.fit')}
          onPress={() => setView({ ...WHOLE_IMAGE, turns })}
        />
      </Row>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.outline,
  },
  image: { position: 'absolute' },
});

export default ZoomableImage;
