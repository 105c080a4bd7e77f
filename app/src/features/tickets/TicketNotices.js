import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button } from '../../controls';
import { dismissTicketNotice, selectTicketNotices } from '../../store/notices';
import { selectTicket } from '../../store/tickets/selectors';
import { statusOf } from './looks';

const MOST_SHOWN = 3;

const Notice = ({ notice: { ticketId, reference }, withLink }) => {
  const { t } = useTranslation('tickets');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ticket = useSelector(state => selectTicket(state, ticketId));
  const status = ticket ? statusOf(ticket) : 'removed';

  const open = () => navigation.navigate('Ticket', { ticketId });

  return (
    <Banner
      tone="warning"
      icon="office-building"
      title={t('notice.title')}
      message={t([`notice.${status}`, 'notice.other'], {
        name: ticket
          ? `${ticket.reference} (${ticket.customerName})`
          : (reference ?? t('ticket')),
        status: t(`status.${status}`),
      })}
      action={withLink && ticket && { title: t('notice.open'), onPress: open }}
      onDismiss={() => dispatch(dismissTicketNotice(ticketId))}
    />
  );
};

/** "Ticket changed by office", until it is dismissed: for one ticket, or for all. */
export const TicketNotices = ({ ticketId }) => {
  const { t } = useTranslation('tickets');
  const dispatch = useDispatch();
  const notices = useSelector(selectTicketNotices).filter(
    notice => !ticketId || notice.ticketId === ticketId,
  );

  const dismissAll = () =>
    notices.forEach(notice => dispatch(dismissTicketNotice(notice.ticketId)));

  return (
    <>
      {notices.slice(-MOST_SHOWN).map(notice => (
        <Notice key={notice.ticketId} notice={notice} withLink={!ticketId} />
      ))}
      {notices.length > MOST_SHOWN && (
        <Button
          variant="plain"
          title={t('notice.dismissAll', { count: notices.length })}
          onPress={dismissAll}
        />
      )}
    </>
  );
};
