import { memo } from 'react';
import { makeStyles } from '../theme';
import { PlainText } from './primitives';

export const Text = memo(
  ({ variant = 'body', color = 'text', style, ...props }) => {
    const variants = useVariants();
    const inks = useInks();

    return (
      <PlainText style={[variants[variant], inks[color], style]} {...props} />
    );
  },
);

const useVariants = makeStyles(({ type }) => type);

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);
