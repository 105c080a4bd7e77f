import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectActiveJourney } from '../../../store/journeys/selectors';
import { RECORDS_DRIVES, selectRemembered } from '../../../store/status/memory';
import { chooseToRecordDrives } from '../../../store/status/thunks';
import { ActionButton } from './ActionButton';
import { Prompt } from './Prompt';

const selectIsUnasked = state =>
  selectRemembered(state, RECORDS_DRIVES) === undefined &&
  !selectActiveJourney(state);

/** Asked until it is answered. After that, the switch on the ticket changes it. */
export const JourneyOffer = ({ ticket }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const isUnasked = useSelector(selectIsUnasked);

  const answer = isWanted => () =>
    dispatch(chooseToRecordDrives(ticket, isWanted));

  return (
    isUnasked && (
      <Prompt icon="map-marker-distance" text={t('journey.offer')}>
        <ActionButton variant="plain" title={t('no')} onPress={answer(false)} />
        <ActionButton
          variant="plain"
          title={t('journey.accept')}
          onPress={answer(true)}
        />
      </Prompt>
    )
  );
};
