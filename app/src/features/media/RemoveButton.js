import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconDisc, Touchable } from '../../controls';
import { makeStyles } from '../../theme';

/** Sits on a thumbnail's corner, and asks first: the scene may be gone by now. */
export const RemoveButton = ({ kind, number, onRemove }) => {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t(`${kind}.remove`, { number })}
        style={styles.corner}
        onPress={() => setIsAsking(true)}
      >
        <IconDisc filled name="close" tone="neutral" size={28} />
      </Touchable>
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t(`${kind}.confirmRemove`)}
        confirmLabel={t('remove')}
        onConfirm={onRemove}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};

const useStyles = makeStyles(({ target }) => ({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: target.min,
    height: target.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
