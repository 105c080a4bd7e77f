import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles } from '../theme';

export const Text = memo(
  ({ variant = 'body', color = 'text', style, ...props }) => {
    const variants = useVariants();
    const inks = useInks();

    return (
      <NativeText style={[variants[variant], inks[color], style]} {...props} />
    );
  },
);

const useVariants = makeStyles(({ type }) => type);

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, { color }]),
  ),
);
