// Runs in the page.

/** The text on the top screen or sheet that cannot be read whole. */
export function unfitText() {
  const SLACK = 1.5;
  const LONGEST_TO_FIT = 12;
  const layer = [...document.querySelectorAll('body, [role=dialog]')].at(-1);
  const styleOf = getComputedStyle;
  const scrolls = overflow => overflow === 'auto' || overflow === 'scroll';
  const isPainted = element =>
    styleOf(element).backgroundColor !== 'rgba(0, 0, 0, 0)' &&
    styleOf(element).opacity !== '0';
  const ancestorsOf = element =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];

  // A line's box is taller than its letters, so only its middle counts.
  const linesOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].map(
      ({ x, y, width, height }) =>
        new DOMRect(x, y + height / 5, width, height * 0.6),
    );
  };

  const texts = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility({ opacityProperty: true })) continue;

    const words = [...node.data.matchAll(/\p{L}+|\p{N}/gu)].map(
      ({ 0: word, index }) => ({
        word,
        lines: linesOf(node, index, index + word.length),
      }),
    );
    if (words.length === 0 || element.closest('textarea')) continue;
    const ancestors = ancestorsOf(element);
    texts.push({
      text: node.data,
      element,
      ancestors,
      words,
      boxes: words.flatMap(({ lines }) => lines),
      // Text can only collide with text that moves with it.
      plane: ancestors.find(
        each =>
          scrolls(styleOf(each).overflowY) || each.dataset.testid === 'toast',
      ),
    });
  }

  /** Whether it leaves a box that hides or frames it, with no scrolling to bring it back. */
  const spills = ({ ancestors, boxes }, axis, from, to) => {
    for (const ancestor of ancestors) {
      const style = styleOf(ancestor);
      if (scrolls(style[axis])) return false;
      const isFrame = style[axis] !== 'visible' || isPainted(ancestor);
      const frame = ancestor.getBoundingClientRect();
      const isOutside = box =>
        box[from] < frame[from] - SLACK || box[to] > frame[to] + SLACK;
      if (isFrame && boxes.some(isOutside)) return true;
    }
    return false;
  };
  const isClipped = text =>
    spills(text, 'overflowX', 'left', 'right') ||
    spills(text, 'overflowY', 'top', 'bottom');

  const isShortened = ({ element }) =>
    styleOf(element).webkitLineClamp !== 'none' &&
    element.scrollHeight > element.clientHeight + SLACK;
  const whole = texts.filter(text => !isShortened(text));
  window.seenWhole ??= new Set();
  for (const { text } of whole) window.seenWhole.add(text);
  // A card opens what it shortens, and a header may repeat what an earlier screen had.
  const isWholeElsewhere = ({ element, text }) =>
    element.closest('[role=button]') ||
    text.split(' · ').every(part => window.seenWhole.has(part));

  const collide = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  const isCoveredAt = ({ element, plane = layer }, { x, y }) => {
    const stack = document.elementsFromPoint(x + SLACK, y);
    const depth = stack.findIndex(each => each.contains(element));
    return stack
      .slice(0, depth)
      .some(above => plane.contains(above) && isPainted(above));
  };
  const isOverlapped = text =>
    isCoveredAt(text, text.boxes[0]) ||
    whole.some(
      other =>
        other !== text &&
        other.plane === text.plane &&
        text.boxes.some(box => other.boxes.some(each => collide(box, each))),
    );

  const isSplit = ({ word, lines }) =>
    lines.length > 1 && word.length <= LONGEST_TO_FIT;

  const faultOf = text => {
    if (isShortened(text)) return !isWholeElsewhere(text) && 'cut short';
    if (isClipped(text)) return 'clipped';
    if (isOverlapped(text)) return 'overlapped';
    return text.words.some(isSplit) && 'word split';
  };

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  const hidesHint = input => {
    const { font, paddingLeft, paddingRight } = styleOf(input);
    pen.font = font;
    const room =
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return pen.measureText(input.placeholder).width > room;
  };

  // Large text must not leave the bars above and below a page all of the room.
  const isCramped = area =>
    scrolls(styleOf(area).overflowY) &&
    area.scrollHeight > area.clientHeight &&
    area.clientHeight < window.innerHeight / 4;

  return [
    ...texts.flatMap(text => {
      const fault = faultOf(text);
      return fault ? `${fault}: ${text.text}` : [];
    }),
    ...[...layer.querySelectorAll('input:placeholder-shown')]
      .filter(input => input.checkVisibility() && hidesHint(input))
      .map(input => `clipped hint: ${input.placeholder}`),
    ...[...new Set(texts.map(({ plane }) => plane))]
      .filter(plane => plane && isCramped(plane))
      .map(plane => `cramped: ${plane.clientHeight} high to scroll in`),
  ];
}
