import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../theme';
import { CountBubble } from './CountBubble';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = memo(
  ({ icon, label, count, color, style, ...props }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
      <Touchable
        aria-label={count ? t('withCount', { label, count }) : label}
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
