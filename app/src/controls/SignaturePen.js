import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../theme';
import { DragArea } from './DragArea';
import { extendStroke, inkPath, PEN, SHEET } from './signatureInk';

const WetInk = Animated.createAnimatedComponent(Path);
const VIEW_BOX = `0 0 ${SHEET.width} ${SHEET.height}`;

/** Lies over the pad. Ink follows the finger on the UI thread, and `onChange` hears of each lift. */
export const SignaturePen = ({ value, onChange }) => {
  const { colors } = useTheme();
  const padWidth = useSharedValue(SHEET.width);
  const stroke = useSharedValue([]);
  // Ahead of `value` while a lifted stroke is on its way there.
  const lifted = useSharedValue([]);
  const wetInk = useAnimatedProps(
    () => ({
      d: inkPath([...lifted.get().slice(-1), stroke.get()]),
    }),
    [lifted, stroke],
  );

  const measure = event => padWidth.set(event.nativeEvent.layout.width);
  const report = strokes => onChange({ ...SHEET, strokes });
  const follow = touch => {
    'worklet';
    stroke.set(extendStroke(stroke.get(), touch, padWidth.get()));
  };
  // With no distance to cover, the pad takes the touch before the page can scroll.
  const draw = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(follow)
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => {
      if (stroke.get().length === 0) return;
      const strokes = [...lifted.get(), stroke.get()];
      lifted.set(strokes);
      stroke.set([]);
      scheduleOnRN(report, strokes);
    });

  useEffect(() => {
    const saved = value?.strokes ?? [];
    lifted.set(drawn =>
      saved.length > 0 && drawn.length > saved.length ? drawn : saved,
    );
  }, [lifted, value]);

  return (
    <DragArea gesture={draw}>
      <View
        testID="pen"
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={measure}
      >
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <WetInk {...PEN} stroke={colors.text} animatedProps={wetInk} />
        </Svg>
      </View>
    </DragArea>
  );
};
