import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { usePermission } from '../../../hooks/usePermission';
import {
  KNOWS_ABOUT_LOCATION,
  selectRemembered,
} from '../../../store/status/memory';
import {
  selectIsResting,
  selectLastStep,
} from '../../../store/status/selectors';
import { noteLocationExplained } from '../../../store/status/thunks';
import { LocationSheet } from '../../location/LocationSheet';

const selectIsDue = state =>
  Boolean(selectLastStep(state)) &&
  !selectIsResting(state) &&
  !selectRemembered(state, KNOWS_ABOUT_LOCATION);

/** Asks once, just after the first step is saved, in time for it to get a fix. */
export const FirstLocationAsk = () => {
  const dispatch = useDispatch();
  const isDue = useSelector(selectIsDue);
  const isFocused = useIsFocused();
  const { status } = usePermission('location');

  const close = () => dispatch(noteLocationExplained());

  return (
    isDue &&
    isFocused &&
    status === 'notAsked' && <LocationSheet onClose={close} />
  );
};
