import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { DragArea } from '../../../controls';
import { useTheme } from '../../../theme';
import { areaOf, dragFrame, edgesAt, wholeOf } from './cropGeometry';

// Keeps the corners clear of the screen's edges, where a drag means "back".
const MARGIN = 28;
const ARM = 22;

const outline = ({ left, top, right, bottom }) =>
  `M${left} ${top}H${right}V${bottom}H${left}Z`;

const corners = ({ left, top, right, bottom }) =>
  `M${left} ${top + ARM}V${top}h${ARM}M${right - ARM} ${top}H${right}v${ARM}` +
  `M${right} ${bottom - ARM}V${bottom}h${-ARM}M${left + ARM} ${bottom}H${left}v${-ARM}`;

const FramedPhoto = ({ photo, scale, onChange }) => {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const size = { width: photo.width * scale, height: photo.height * scale };
  const [frame, setFrame] = useState(wholeOf(size));
  const grip = useRef(null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => {
      const edges = edgesAt(frame, { x: x - MARGIN, y: y - MARGIN });
      grip.current = { x, y, frame, edges };
    })
    .onUpdate(({ x, y }) => {
      const start = grip.current;
      const by = { dx: x - start.x, dy: y - start.y };
      const next = dragFrame(start.frame, start.edges, by, size);
      setFrame(next);
      onChange(areaOf(next, scale));
    });

  return (
    <DragArea gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={t('crop.frame')}
        style={styles.margin}
      >
        <Image source={{ uri: photo.uri }} style={size} />
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <G transform={`translate(${MARGIN} ${MARGIN})`} fill="none">
            <Path
              d={outline(wholeOf(size)) + outline(frame)}
              fillRule="evenodd"
              fill={colors.page}
              fillOpacity={0.65}
            />
            <Path d={outline(frame)} stroke={colors.text} />
            <Path d={corners(frame)} stroke={colors.warning} strokeWidth={5} />
          </G>
        </Svg>
      </View>
    </DragArea>
  );
};

/** A photo under a frame to drag. `onChange` gets the area, in the photo's pixels. */
export const CropFrame = ({ photo, onChange }) => {
  const [scale, setScale] = useState(0);

  // Fitted once, so that a message beneath does not shift the frame.
  const fit = ({ nativeEvent: { layout } }) =>
    setScale(
      fitted =>
        fitted ||
        Math.min(
          (layout.width - 2 * MARGIN) / photo.width,
          (layout.height - 2 * MARGIN) / photo.height,
        ),
    );

  return (
    <View style={styles.room} onLayout={fit}>
      {scale > 0 && <FramedPhoto {...{ photo, scale, onChange }} />}
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  margin: { padding: MARGIN },
});
