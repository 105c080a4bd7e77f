// A frame is `{left, top, right, bottom}`, in points from the shown photo's corner.
const REACH = 40;
const MIN_SIDE = 64;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const wholeOf = ({ width, height }) => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

const nearest = (position, frame, edges) =>
  edges
    .map(edge => ({ edge, distance: Math.abs(position - frame[edge]) }))
    .filter(({ distance }) => distance <= REACH)
    .sort((a, b) => a.distance - b.distance)[0]?.edge;

/** The edges under a finger: two at a corner, one along a side, none inside. */
export const edgesAt = (frame, { x, y }) =>
  [
    nearest(x, frame, ['left', 'right']),
    nearest(y, frame, ['top', 'bottom']),
  ].filter(Boolean);

/** Drags those edges, or with none the whole frame, and keeps it on the photo. */
export const dragFrame = (frame, edges, { dx, dy }, { width, height }) => {
  const { left, top, right, bottom } = frame;
  if (edges.length === 0) {
    const x = clamp(dx, -left, width - right);
    const y = clamp(dy, -top, height - bottom);
    return {
      left: left + x,
      top: top + y,
      right: right + x,
      bottom: bottom + y,
    };
  }
  const moved = {
    left: Math.max(Math.min(left + dx, right - MIN_SIDE), 0),
    top: Math.max(Math.min(top + dy, bottom - MIN_SIDE), 0),
    right: clamp(right + dx, left + MIN_SIDE, width),
    bottom: clamp(bottom + dy, top + MIN_SIDE, height),
  };
  return {
    ...frame,
    ...Object.fromEntries(edges.map(edge => [edge, moved[edge]])),
  };
};

/** The frame in the photo's own pixels, when it is shown at `scale`. */
export const areaOf = ({ left, top, right, bottom }, scale) => ({
  x: left / scale,
  y: top / scale,
  width: (right - left) / scale,
  height: (bottom - top) / scale,
});
