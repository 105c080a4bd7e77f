import { memo } from 'react';
import { makeStyles } from '../theme';
import { CountBubble, withCount } from './CountBubble';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = memo(
  ({ icon, label, count, color, style, ...props }) => {
    const styles = useStyles();

    return (
      <Touchable
        aria-label={withCount(label, count)}
        style={[styles.button, style]}
        {...props}
      >
        <Icon name={icon} size={26} color={color} />
        <CountBubble count={count} />
      </Touchable>
    );
  },
);

const useStyles = makeStyles(({ target }) => ({
  button: {
    width: target.min,
    height: target.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
