import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';
import { useTheme } from '../../theme';
import { layOut } from './layout';
import { MapLabel } from './MapLabel';
import { MapSymbol } from './MapSymbol';

const INSET = 14;
const RINGS = [0.5, 1, 1.5];
const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const pointsOf = points => points.map(({ x, y }) => `${x},${y}`).join(' ');

/** Squares of one step, with a crossing at the origin. */
const gridPath = (origin, step, { width, height }) => {
  const lines = (at, length) =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, i) => (at % step) + i * step,
    );
  return [
    ...lines(origin.x, width).map(x => `M${x} 0V${height}`),
    ...lines(origin.y, height).map(y => `M0 ${y}H${width}`),
  ].join('');
};

/** A chart to scale, for where there is no street map. It needs no network. */
export const DrawnMap = ({ scene, size, labels }) => {
  const { colors } = useTheme();
  const { path, markers, scale } = layOut(scene, size);
  const site = markers.find(({ kind }) => kind === 'site');
  const position = markers.find(({ kind }) => kind === 'position');
  const north = { x: size.width - INSET - 7, y: INSET };
  const scaleY = size.height - INSET;

  return (
    <>
      <Svg {...size}>
        <G stroke={colors.accent} strokeOpacity={0.22} fill={colors.accent}>
          <Path
            d={gridPath(markers[0], scale.pixels / 2, size)}
            strokeOpacity={0.1}
          />
          {site &&
            RINGS.map(ring => (
              <Circle
                key={ring}
                cx={site.x}
                cy={site.y}
                r={ring * scale.pixels}
                fillOpacity={0.05}
              />
            ))}
          {position && (
            <Circle
              cx={position.x}
              cy={position.y}
              r={position.accuracy}
              fillOpacity={0.16}
              strokeOpacity={0.5}
            />
          )}
        </G>
        <G {...ROUND_LINE} stroke={colors.accent}>
          {site && position && (
            <Polyline
              points={pointsOf([position, site])}
              strokeWidth={2.5}
              strokeDasharray="1 7"
            />
          )}
          {path.length > 1 && (
            <>
              <Polyline
                points={pointsOf(path)}
                stroke={colors.card}
                strokeWidth={8}
              />
              <Polyline points={pointsOf(path)} strokeWidth={4} />
            </>
          )}
        </G>
        {[...markers].reverse().map(({ kind, x, y }) => (
          <MapSymbol key={kind} kind={kind} x={x} y={y} />
        ))}
        <Path
          d={`M${INSET} ${scaleY - 5}v5h${scale.pixels}v-5`}
          {...ROUND_LINE}
          stroke={colors.text}
          strokeWidth={1.5}
        />
        <Path d={`M${north.x} ${north.y}l7 17l-7-4l-7 4z`} fill={colors.text} />
      </Svg>
      <MapLabel plain x={north.x} y={north.y + 27}>
        {labels.north}
      </MapLabel>
      <MapLabel plain x={INSET + scale.pixels / 2} y={scaleY - 13}>
        {labels.distance(scale.meters)}
      </MapLabel>
      {markers.map(
        ({ kind, label }) =>
          label && (
            <MapLabel key={kind} {...label}>
              {labels[kind]}
            </MapLabel>
          ),
      )}
    </>
  );
};
