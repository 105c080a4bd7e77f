import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../theme';

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(({ name, size = 22, color = 'accent', style }) => {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
});
