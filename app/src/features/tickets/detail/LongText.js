import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../../controls';
import { makeStyles } from '../../../theme';

const OPENING = /^(?:.*\n?){1,6}/;
const OPENING_CHARACTERS = 280;
// Folding away less than this would save no room.
const WORTH_FOLDING = 40;

const openingOf = text =>
  [...OPENING.exec(text)[0]].slice(0, OPENING_CHARACTERS).join('').trimEnd();

/** Text that may run to pages: its opening, and the rest on a tap. */
export const LongText = ({ text, ...props }) => {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const opening = openingOf(text);
  const canFold = text.length - opening.length > WORTH_FOLDING;

  return (
    <>
      <Text selectable {...props}>
        {canFold && !isOpen ? `${opening}…` : text}
      </Text>
      {canFold && (
        <Touchable
          aria-expanded={isOpen}
          style={styles.toggle}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Text variant="label" color="accent">
            {t(isOpen ? 'readLess' : 'readMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing, target }) => ({
  toggle: {
    justifyContent: 'center',
    minHeight: target.min,
    marginVertical: -spacing.sm,
  },
}));
