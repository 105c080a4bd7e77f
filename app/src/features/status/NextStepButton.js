import { isUnderWay, nextStatus } from '@fieldjob/domain/ticketStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Column } from '../../controls';
import { selectHold } from '../../store/ticketNotes/selectors';
import { addTicketNote } from '../../store/ticketNotes/thunks';
import { ActionButton } from './ActionButton';
import { ArrivalOffer } from './ArrivalOffer';
import { FarArrivalPrompt } from './FarArrivalPrompt';
import { FirstLocationAsk } from './FirstLocationAsk';
import { JourneyOffer } from './JourneyOffer';
import { StepButton } from './StepButton';
import { UndoBar } from './UndoBar';

/**
 * The one main action, and what a tap leads to. Those go above it at the foot
 * of a screen and below it `inCard`, so that the button stays under the thumb.
 */
export const NextStepButton = ({ ticket, inCard }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const isHeld = useSelector(state => Boolean(selectHold(state, ticket)));
  const to = !ticket.removed && nextStatus(ticket);

  const resume = () =>
    dispatch(addTicketNote({ ticketId: ticket.id, kind: 'resumed' }));

  return (
    <Column style={inCard && styles.buttonFirst}>
      {to === 'on_site' && !isHeld && (
        <>
          <JourneyOffer ticket={ticket} />
          <ArrivalOffer ticket={ticket} />
        </>
      )}
      <FarArrivalPrompt ticket={ticket} />
      <UndoBar ticket={ticket} />
      {to && isHeld && (
        <ActionButton
          large
          ticket={ticket}
          pausesOthers={isUnderWay(ticket)}
          icon="play"
          title={t('resume')}
          onPress={resume}
        />
      )}
      {to && !isHeld && (
        <StepButton large ticket={ticket} to={to} title={t(`action.${to}`)} />
      )}

      <FirstLocationAsk />
    </Column>
  );
};

const styles = StyleSheet.create({
  buttonFirst: { flexDirection: 'column-reverse' },
});
