// Bare elements, styled by page.css. react-native-web's View and Text cost several
// times as much to draw, for measuring and responders that few of them use.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

const compile = weakMapMemoize((kind, ...styles) => {
  const [classes, style] = StyleSheet(styles);
  return { className: `${kind} ${classes}`, style };
});

/** A native element's props as the DOM takes them. `kind` is a class of page.css. */
export const domProps = (
  kind,
  {
    style,
    testID,
    accessible,
    accessibilityHint,
    accessibilityValue,
    maxFontSizeMultiplier,
    ...props
  },
  moreStyle,
) => ({
  ...props,
  ...compile(kind, ...[style, moreStyle].flat(Infinity)),
  'data-testid': testID,
});

/** A View that is never measured, and holds nothing absolute. */
export const Box = props => <div {...domProps('box', props)} />;

const clampedTo = weakMapMemoize(lines => ({ WebkitLineClamp: lines }));

export const PlainText = ({ numberOfLines, selectable, ...props }) => (
  <span
    dir="auto"
    aria-level={props.role === 'heading' ? 1 : undefined}
    {...(numberOfLines
      ? domProps('text clamped', props, clampedTo(numberOfLines))
      : domProps('text', props))}
  />
);

const inked = weakMapMemoize((fontSize, color) => ({ fontSize, color }));

export const Glyph = ({ name, size, color, ...props }) => (
  <span {...domProps('glyph', props, inked(size, color))}>
    {String.fromCodePoint(glyphs[name])}
  </span>
);
