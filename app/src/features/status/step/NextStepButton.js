import { isUnderWay, nextStatus } from '@fieldjob/domain/ticketStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { announce, Column } from '../../../controls';
import { selectStoppedOn } from '../../../store/forms/selectors';
import { selectUndoableStep } from '../../../store/status/selectors';
import { selectHold } from '../../../store/ticketNotes/selectors';
import { addTicketNote } from '../../../store/ticketNotes/thunks';
import { isTextLarge } from '../../../theme';
import { ReassessButton } from '../../risk/ReassessButton';
import { AfterStatus } from '../AfterStatus';
import { ActionButton } from './ActionButton';
import { ArrivalOffer } from './ArrivalOffer';
import { FarArrivalPrompt } from './FarArrivalPrompt';
import { FirstLocationAsk } from './FirstLocationAsk';
import { JourneyOffer } from './JourneyOffer';
import { StepButton } from './StepButton';
import { UndoBar } from './UndoBar';

const MainAction = ({ ticket, to, isHeld }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const stoppedOn = useSelector(state => selectStoppedOn(state, ticket, to));

  const resume = async () => {
    const note = { ticketId: ticket.id, kind: 'resumed' };
    const { saved } = await dispatch(addTicketNote(note));
    if (saved) announce(t('note.resumed'));
  };

  if (isHeld) {
    return (
      <ActionButton
        large
        ticket={ticket}
        pausesOthers={isUnderWay(ticket)}
        icon="play"
        title={t('resume')}
        onPress={resume}
      />
    );
  }
  return stoppedOn ? (
    <ReassessButton large ticket={ticket} templateId={stoppedOn} />
  ) : (
    <StepButton large ticket={ticket} to={to} title={t(`action.${to}`)} />
  );
};

/**
 * The one main action, and what a tap leads to. Those go above it at the foot
 * of a screen and below it `inCard`, so that the button stays under the thumb.
 */
export const NextStepButton = ({ ticket, inCard }) => {
  const isHeld = useSelector(state => Boolean(selectHold(state, ticket)));
  const canUndo = useSelector(state => Boolean(selectUndoableStep(state)));
  const to = !ticket.removed && nextStatus(ticket);
  // Three prompts in large text would fill a small phone.
  const isCrowded = canUndo && isTextLarge();

  return (
    <Column style={inCard && styles.buttonFirst}>
      <AfterStatus ticket={ticket}>
        {to === 'on_site' && !isHeld && (
          <>
            <JourneyOffer ticket={ticket} />
            {!isCrowded && <ArrivalOffer ticket={ticket} />}
          </>
        )}
        <FarArrivalPrompt ticket={ticket} />
        {canUndo && <UndoBar ticket={ticket} />}
      </AfterStatus>
      {to && <MainAction ticket={ticket} to={to} isHeld={isHeld} />}
      <FirstLocationAsk />
    </Column>
  );
};

const styles = StyleSheet.create({
  buttonFirst: { flexDirection: 'column-reverse' },
});
