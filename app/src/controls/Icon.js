import { memo } from 'react';
import { useTheme } from '../theme';
import { Glyph } from './primitives';

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(({ name, size = 22, color = 'accent' }) => {
  const { colors } = useTheme();

  return (
    <Glyph aria-hidden name={name} size={size} color={colors[color] ?? color} />
  );
});
