import { toMs } from '@fieldjob/domain/dates';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Field, Icon, MenuSheet, Text, Touchable } from '../../controls';
import { useNow } from '../../hooks/useNow';
import { formatRelativeDay } from '../../locales/format';
import { LINKABLE, selectLinkableTickets } from '../../store/tickets/selectors';
import { makeStyles } from '../../theme';
import { useTicketName } from './useTicketName';

const FIRST_SCREENFUL = 9;

const nearestInTime = (tickets, now) =>
  tickets
    .map(ticket => [Math.abs(toMs(ticket.scheduledStart) - now), ticket])
    .sort(([a], [b]) => a - b)
    .slice(0, LINKABLE)
    .map(([, ticket]) => ticket);

const TicketMenu = ({ value, onChange, onClose }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'picker' });
  const tickets = useSelector(selectLinkableTickets);
  const now = useNow();
  const offered = useMemo(() => nearestInTime(tickets, now), [tickets, now]);

  const drawn = useDeferredValue(LINKABLE, FIRST_SCREENFUL);

  const choice = id => ({
    selected: id === value,
    onPress: () => onChange(id),
  });
  const items = offered
    .slice(0, drawn)
    .map(({ id, reference, customerName, siteAddress, scheduledStart }) => ({
      key: id,
      label: t('summary', { reference, customerName }),
      hint: t('detail', {
        day: formatRelativeDay(scheduledStart, now),
        siteAddress,
      }),
      ...choice(id),
    }));

  return (
    <MenuSheet
      title={t('title')}
      items={[{ label: t('none'), ...choice(undefined) }, ...items]}
      onClose={onClose}
    />
  );
};

/** A labelled field for one of the engineer's tickets. No ticket is `undefined`. */
export const TicketPicker = ({ value, onChange }) => {
  const { t } = useTranslation('tickets', { keyPrefix: 'picker' });
  const styles = useStyles();
  const name = useTicketName(value);

  const [isOpen, setIsOpen] = useState(false);

  const open = () => setIsOpen(true);

  return (
    <Field label={t('label')}>
      <Touchable
        aria-label={`${t('label')}, ${name}`}
        style={styles.box}
        onPress={open}
      >
        <Text
          variant="input"
          color={value ? 'text' : 'muted'}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {isOpen && (
        <TicketMenu
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, target }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: target.min,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  name: { flex: 1 },
}));
