import { isOpen } from '@fieldjob/domain/ticketStatus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ButtonRow, Card, SecondTapGuard } from '../../../controls';
import { useNow } from '../../../hooks/useNow';
import { selectEta, selectHold } from '../../../store/ticketNotes/selectors';
import { LocationNotice } from '../../location/LocationNotice';
import { useLivePosition } from '../../location/useLivePosition';
import { ClockWarning } from '../ClockWarning';
import { StepButton } from '../step/StepButton';
import { DriveSwitch } from './DriveSwitch';
import { EtaButton } from './EtaButton';
import { OnTheWay } from './OnTheWay';
import { StepTrack } from './StepTrack';
import { WindowWarning } from './WindowWarning';

/** How far a job has got. Watching the position here keeps a fix warm for the next tap. */
export const ProgressPanel = ({ ticket }) => {
  const { t } = useTranslation('status');
  const isLive = isOpen(ticket) && !ticket.removed;
  const position = useLivePosition(isLive);
  const now = useNow();
  const eta = useSelector(state => selectEta(state, ticket));
  const isHeld = useSelector(state => Boolean(selectHold(state, ticket)));

  const way = { ticket, position, eta, now };
  const isDue = isLive && !isHeld;
  const isWaiting = isDue && ticket.status === 'assigned';
  const isDriving = isDue && ticket.status === 'travelling';

  return (
    <>
      <ClockWarning />
      {isDue && <WindowWarning {...way} />}
      <Card>
        <StepTrack ticket={ticket} />
        {ticket.status === 'travelling' && (
          <OnTheWay {...way}>
            {isDriving && <EtaButton ticket={ticket} />}
          </OnTheWay>
        )}
        {isWaiting && (
          <SecondTapGuard>
            <ButtonRow>
              <EtaButton ticket={ticket} />
              <StepButton
                variant="outlined"
                ticket={ticket}
                to="on_site"
                title={t('alreadyHere')}
              />
            </ButtonRow>
          </SecondTapGuard>
        )}
        {isDriving && <DriveSwitch ticket={ticket} />}
      </Card>
      {isLive && <LocationNotice />}
    </>
  );
};
