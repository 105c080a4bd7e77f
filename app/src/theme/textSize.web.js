const DEFAULT_ROOT_FONT_SIZE = 16;

/** In rem, so that text follows the browser's font size setting. */
export const textSize = points => `${points / DEFAULT_ROOT_FONT_SIZE}rem`;

const rootFontSize = parseFloat(
  getComputedStyle(document.documentElement).fontSize,
);

export const textScale = () => rootFontSize / DEFAULT_ROOT_FONT_SIZE;

export const textRoom = textSize;
