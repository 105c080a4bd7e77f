// Strokes are kept in whole units of this sheet, whatever the phone's width.
export const SHEET = { width: 600, height: 340 };

// Points closer than this add bytes but no shape.
const MIN_STEP = 4;

export const PEN = {
  fill: 'none',
  strokeWidth: 4.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** The stroke after the finger has reached `{x, y}` on a pad `padWidth` wide. */
export const extendStroke = (stroke, { x, y }, padWidth) => {
  'worklet';
  const onSheet = (position, limit) =>
    Math.min(
      Math.max(Math.round((position * SHEET.width) / padWidth), 0),
      limit,
    );
  const point = [onSheet(x, SHEET.width), onSheet(y, SHEET.height)];
  const last = stroke[stroke.length - 1];
  const isTooClose =
    last && Math.hypot(point[0] - last[0], point[1] - last[1]) < MIN_STEP;
  return isTooClose ? stroke : [...stroke, point];
};

/** An SVG path that curves through each stroke. A single point draws a dot. */
export const inkPath = strokes => {
  'worklet';
  let path = 'M0 0';
  for (const stroke of strokes) {
    stroke.forEach(([x, y], index) => {
      const next = stroke[index + 1];
      if (index === 0) path += `M${x} ${y}`;
      path += next
        ? `Q${x} ${y} ${(x + next[0]) / 2} ${(y + next[1]) / 2}`
        : `L${x} ${y}`;
    });
  }
  return path;
};
