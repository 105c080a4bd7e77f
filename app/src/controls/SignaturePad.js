import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import { Line, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, useTheme } from '../theme';
import { Button } from './Button';
import { DragArea } from './DragArea';
import { Row } from './Layout';
import { extendStroke, inkPath, PEN, SHEET } from './signatureInk';
import { SignatureView } from './SignatureView';
import { Text } from './Text';

const WetInk = Animated.createAnimatedComponent(Path);
const BASELINE = { x1: 40, x2: SHEET.width - 40, y1: 260, y2: 260 };

/** Ink follows the finger on the UI thread, and `onChange` hears of each lift. */
export const SignaturePad = ({ value, onChange, label }) => {
  const { t } = useTranslation('media');
  const styles = useStyles();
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
  const clear = () => {
    lifted.set([]);
    onChange(undefined);
  };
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
    <View>
      <DragArea gesture={draw}>
        <View collapsable={false} style={styles.pad} onLayout={measure}>
          <SignatureView value={value} label={label}>
            <Line {...BASELINE} stroke={colors.outline} strokeWidth={1.5} />
            <WetInk {...PEN} stroke={colors.text} animatedProps={wetInk} />
          </SignatureView>
        </View>
      </DragArea>
      <Row spread>
        <Text variant="secondary" color="muted" style={styles.hint}>
          {t('signature.hint')}
        </Text>
        <Button
          variant="plain"
          icon="eraser"
          title={t('signature.clear')}
          disabled={!value}
          onPress={clear}
        />
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  pad: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  hint: { flex: 1 },
}));
