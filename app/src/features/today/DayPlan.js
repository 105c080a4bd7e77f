import { localDate } from '@fieldjob/domain/dates';
import { isPosition, siteOf } from '@fieldjob/domain/geo';
import { isOpen, isUnderWay } from '@fieldjob/domain/ticketStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Column, SectionHeading } from '../../controls';
import { selectNextJob, selectWorkOfDay } from '../../store/tickets/selectors';
import { NextStepButton } from '../status/step/NextStepButton';
import { UndoBar } from '../status/step/UndoBar';
import { navigateToSite } from '../tickets/siteActions';
import { TicketCard } from '../tickets/TicketCard';
import { NothingToDo } from './NothingToDo';

const MORE_AT_A_TIME = 12;

/** However long a backlog grows, it shows only `first` cards until more are asked for. */
const Section = ({ title, detail, tickets, first, ...card }) => {
  const { t } = useTranslation('today');
  const [limit, setLimit] = useState(first);

  if (tickets.length === 0) return null;
  return (
    <Column role="group" aria-label={title}>
      <SectionHeading title={title} detail={detail} />
      {tickets.slice(0, limit).map(ticket => (
        <TicketCard key={ticket.id} ticket={ticket} {...card} />
      ))}
      {tickets.length > limit && (
        <Button
          variant="plain"
          title={t('showMore', { count: tickets.length - limit })}
          onPress={() => setLimit(limit + MORE_AT_A_TIME)}
        />
      )}
    </Column>
  );
};

const NextActions = ({ ticket }) => {
  const { t } = useTranslation('tickets');

  return (
    <>
      <NextStepButton inCard ticket={ticket} />
      {ticket.status === 'travelling' && isPosition(siteOf(ticket)) && (
        <Button
          variant="outlined"
          icon="navigation-variant"
          title={t('action.navigate')}
          onPress={() => navigateToSite(ticket)}
        />
      )}
    </>
  );
};

/** The current or next job with its next step, then the rest of the day and what is left over. */
export const DayPlan = ({ now }) => {
  const { t } = useTranslation('today');
  const day = localDate(now);
  const { today, earlier } = useSelector(state => selectWorkOfDay(state, day));
  const next = useSelector(state => selectNextJob(state, day));

  const isOther = ticket => ticket !== next;
  const due = today.filter(ticket => ticket.status !== 'cancelled');
  const done = due.filter(ticket => ticket.status === 'completed');
  const progress =
    due.length > 0 && t('progress', { done: done.length, total: due.length });

  return (
    <>
      {next ? (
        <Section
          large
          title={t(isUnderWay(next) ? 'currentJob' : 'nextJob')}
          detail={progress}
          tickets={[next]}
          first={1}
          now={now}
          withDay={localDate(next.scheduledStart) !== day}
          footer={<NextActions ticket={next} />}
        />
      ) : (
        <UndoBar />
      )}
      {earlier.length === 0 && !today.some(isOpen) && (
        <NothingToDo isDone={done.length > 0} />
      )}
      <Section
        title={t(next ? 'rest' : 'all')}
        detail={!next && progress}
        tickets={today.filter(isOther)}
        first={MORE_AT_A_TIME}
        now={now}
      />
      <Section
        withDay
        title={t('earlier')}
        tickets={earlier.filter(isOther)}
        first={3}
        now={now}
      />
    </>
  );
};
