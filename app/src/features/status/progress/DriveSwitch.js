import { toMiles } from '@fieldjob/domain/geo';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../../controls';
import { selectActiveJourney } from '../../../store/journeys/selectors';
import { RECORDS_DRIVES, selectRemembered } from '../../../store/status/memory';
import { chooseToRecordDrives } from '../../../store/status/thunks';
import { BackgroundNotice } from '../../mileage/BackgroundNotice';

export const DriveSwitch = ({ ticket }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const journey = useSelector(selectActiveJourney);
  const hasChosen = useSelector(
    state => selectRemembered(state, RECORDS_DRIVES) !== undefined,
  );

  const choose = isWanted => dispatch(chooseToRecordDrives(ticket, isWanted));

  if (journey ? journey.ticketId !== ticket.id : !hasChosen) return null;
  return (
    <>
      <SwitchRow
        label={t('journey.switch')}
        hint={
          journey
            ? t('journey.on', { miles: toMiles(journey.distanceMeters) })
            : t('journey.off')
        }
        value={Boolean(journey)}
        onChange={choose}
      />
      {journey && <BackgroundNotice />}
    </>
  );
};
