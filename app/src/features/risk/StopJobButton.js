import { lockOf } from '@fieldjob/domain/forms/filling';
import { isOpen } from '@fieldjob/domain/ticketStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../controls';
import {
  selectStandingStops,
  selectStopTemplate,
} from '../../store/forms/selectors';
import { openForm } from '../../store/forms/thunks';
import { StopJobSheet } from './StopJobSheet';

/** Shows on a ticket that is open and not stopped already. */
export const StopJobButton = ({ ticket, ...button }) => {
  const { t } = useTranslation('risk');
  const dispatch = useDispatch();
  const [form, setForm] = useState(null);
  const template = useSelector(state => selectStopTemplate(state, ticket));
  const isStopped = useSelector(
    state => selectStandingStops(state, ticket).length > 0,
  );

  const open = () =>
    setForm(
      dispatch(openForm({ templateId: template.id, ticketId: ticket.id })),
    );
  const close = () => setForm(null);

  if (!template || isStopped || !isOpen(ticket) || lockOf(ticket)) return null;
  return (
    <>
      <Button
        variant="dangerOutlined"
        icon="hand-back-right"
        title={t('stop.title')}
        onPress={open}
        {...button}
      />
      {form && <StopJobSheet form={form} onStopped={close} onClose={close} />}
    </>
  );
};
