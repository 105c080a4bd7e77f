import { Image, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { DragArea } from '../../../controls';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch or double-tap to read a serial plate or a receipt; drag to look around. */
export const ZoomablePhoto = ({ uri, label, onError }) => {
  const room = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const placement = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  }, [view]);

  const moveBy = (dx, dy) => {
    'worklet';
    const { zoom, x, y } = view.get();
    const slackX = (room.get().width * (zoom - 1)) / 2;
    const slackY = (room.get().height * (zoom - 1)) / 2;
    view.set({
      zoom,
      x: clamp(x + dx, -slackX, slackX),
      y: clamp(y + dy, -slackY, slackY),
    });
  };
  // The spot under the fingers stays where it is.
  const zoomTo = (wanted, spotX, spotY) => {
    'worklet';
    const { zoom, x, y } = view.get();
    const next = clamp(wanted, 1, MAX_ZOOM);
    const growth = next / zoom - 1;
    view.set({ zoom: next, x, y });
    moveBy(
      (x + room.get().width / 2 - spotX) * growth,
      (y + room.get().height / 2 - spotY) * growth,
    );
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(view.get().zoom * scaleChange, focalX, focalY),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) =>
        zoomTo(view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y),
      ),
  );

  return (
    <DragArea gesture={gestures}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={event => room.set(event.nativeEvent.layout)}
      >
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.fill, placement]}
        >
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
            onError={onError}
          />
        </Animated.View>
      </View>
    </DragArea>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
