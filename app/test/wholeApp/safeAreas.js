// Nothing is laid out under Jest, so this adds up the room that the styles promise.
import { StyleSheet } from 'react-native';

export const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };

const CONTENT = ['Text', 'TextInput', 'Image', 'Pdf', 'WebView', 'Video'];

const styleOf = ({ props }) =>
  StyleSheet.flatten([props.style, props.contentContainerStyle]);

const paddingOf = (view, edge) => {
  const style = styleOf(view);
  const side = edge === 'top' ? style.paddingTop : style.paddingBottom;
  return side ?? style.paddingVertical ?? style.padding ?? 0;
};

// A covered screen is not seen, and a modal or a toast floats over the rest.
const isInFlow = ({ type, props }) =>
  type !== 'Modal' &&
  props['aria-hidden'] !== true &&
  props.testID !== 'toastAnimatedContainer';

/** The least room between a view's edge and its content, or null if it has none. */
const roomAt = (view, edge) => {
  if (CONTENT.includes(view.type) || view.props.accessible) return 0;
  const children = (view.children ?? []).filter(isInFlow);
  let room = paddingOf(view, edge);
  for (const child of edge === 'top' ? children : children.reverse()) {
    const inside = roomAt(child, edge);
    if (inside !== null) return room + inside;
    const { position, height } = styleOf(child);
    if (position !== 'absolute') room += Number(height) || 0;
  }
  return null;
};

const modalsIn = view => [
  ...(view.type === 'Modal' ? [view] : []),
  ...(view.children ?? []).flatMap(modalsIn),
];

// A sheet rises from the foot, so only its greatest height keeps it from the top.
const edgesOf = ({ props }) =>
  props.transparent ? ['bottom'] : ['top', 'bottom'];

/** Where the screen, or a modal over it, could run under the system's bars. */
export const safeAreaFaults = (root, insets = INSETS) =>
  [root, ...modalsIn(root)].flatMap(surface =>
    edgesOf(surface)
      .filter(edge => (roomAt(surface, edge) ?? Infinity) < insets[edge])
      .map(edge => `${surface.type} runs under the ${edge} bar`),
  );
