import { MINUTE_MS, toMs } from '@fieldjob/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, MenuSheet, showToast } from '../../../controls';
import { formatDuration, formatTime } from '../../../locales/format';
import { addTicketNote } from '../../../store/ticketNotes/thunks';

const MINUTES_AWAY = [10, 20, 30, 45, 60, 90];

/** An ETA, or "running late", in two taps. */
export const EtaButton = ({ ticket }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const [openedAt, setOpenedAt] = useState(null);

  const send = async fields => {
    const note = { ticketId: ticket.id, kind: 'eta', ...fields };
    const { saved } = await dispatch(addTicketNote(note));
    if (saved) showToast(t('eta.saved'));
  };

  const choiceOf = minutes => {
    const at = openedAt + minutes * MINUTE_MS;
    const runningLate = at > toMs(ticket.scheduledEnd);
    return {
      label: t('eta.in', { duration: formatDuration(minutes * MINUTE_MS) }),
      hint: t(runningLate ? 'eta.atLate' : 'eta.at', { time: formatTime(at) }),
      icon: 'clock-outline',
      tone: runningLate ? 'warning' : 'info',
      onPress: () => send({ etaAt: new Date(at).toISOString(), runningLate }),
    };
  };

  return (
    <>
      <Button
        variant="outlined"
        icon="clock-fast"
        title={t('eta.send')}
        onPress={() => setOpenedAt(Date.now())}
      />
      {openedAt && (
        <MenuSheet
          title={t('eta.title')}
          items={[
            {
              label: t('eta.late'),
              hint: t('eta.lateHint'),
              icon: 'clock-alert-outline',
              tone: 'warning',
              onPress: () => send({ runningLate: true }),
            },
            ...MINUTES_AWAY.map(choiceOf),
          ]}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
};
