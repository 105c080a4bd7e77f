import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const PIN = 'M0 0C-4-4-14-13-14-23A14 14 0 0 1 14-23C14-13 4-4 0 0Z';
const EDGE = { stroke: 'white', strokeWidth: 2.5 };

const SYMBOLS = {
  site: tones => (
    <>
      <Ellipse rx={8} ry={3} fill="black" opacity={0.2} />
      <Path d={PIN} fill={tones.danger.fill} {...EDGE} strokeLinejoin="round" />
      <Circle cy={-23} r={5} fill="white" />
    </>
  ),
  position: tones => <Circle r={8} fill={tones.info.fill} {...EDGE} />,
  start: tones => <Circle r={7} fill={tones.success.fill} {...EDGE} />,
  end: tones => (
    <Rect
      x={-7}
      y={-7}
      width={14}
      height={14}
      rx={3}
      fill={tones.neutral.fill}
      {...EDGE}
    />
  ),
};

/** Each kind of marker has a shape of its own, drawn about its point. */
export const MapSymbol = ({ kind, x, y }) => {
  const { tones } = useTheme();
  return <G transform={`translate(${x} ${y})`}>{SYMBOLS[kind](tones)}</G>;
};
