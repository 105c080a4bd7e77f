import { memo } from 'react';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Box } from './primitives';

export const IconDisc = memo(({ name, tone = 'info', size = 44, filled }) => {
  const styles = useStyles();
  const { fill, onFill, tint, text } = useTheme().tones[tone];
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: filled ? fill : tint,
  };

  return (
    <Box style={[styles.disc, disc]}>
      <Icon
        name={name}
        size={Math.round(size * 0.54)}
        color={filled ? onFill : text}
      />
    </Box>
  );
});

const useStyles = makeStyles(() => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
}));
