import { isNearSite } from '@fieldjob/domain/arrival';
import { i18n } from '../../locales/i18n';
import { stopPlan } from '../journeys/plans';
import { selectActiveJourney } from '../journeys/selectors';
import { selectRecord } from '../records';
import { save } from '../save';
import { LAST_DRIVE, rememberPlan, selectRemembered } from './memory';
import { selectIsDrivingTo } from './selectors';

const ARRIVAL_NOTIFICATION = 'arrival';

const selectDrive = state => {
  const journey = selectActiveJourney(state);
  return selectIsDrivingTo(state, journey?.ticketId) ? journey : undefined;
};

// A journey linked to a ticket from Mileage, to fetch parts say, was never a drive to it.
const selectOverrunDrive = state => {
  const journey = selectActiveJourney(state);
  const wasDrive =
    journey && journey.id === selectRemembered(state, LAST_DRIVE);
  return wasDrive && !selectDrive(state) ? journey : undefined;
};

/** Notifies once, if the site is reached with the app off screen. Returns a way to stop. */
const offerArrival = (ticketId, getState, device) => {
  const { appState, location, notifications } = device;
  let isOffered = false;

  const stopWatching = location.watchLocation({
    onFix(fix) {
      const ticket = selectRecord(getState(), 'tickets', ticketId);
      if (isOffered || appState.isActive() || !isNearSite(ticket, fix)) return;
      isOffered = true;
      notifications.showNotification({
        id: ARRIVAL_NOTIFICATION,
        title: i18n.t('status:near.notificationTitle', {
          name: ticket.customerName,
        }),
        body: i18n.t('status:near.notificationBody'),
        data: { route: 'Ticket', params: { ticketId } },
      });
    },
  });

  return () => {
    stopWatching();
    if (isOffered) notifications.cancelNotification(ARRIVAL_NOTIFICATION);
  };
};

/**
 * Follows a journey to a ticket's site. However the drive ends (a hold, or the
 * office's doing) the journey is saved there, so the way home is never tracked.
 */
export const followDrive = ({ dispatch, getState, subscribe }, device) => {
  let followedId;
  let endedId;
  let stopOffering;

  const endOverrunDrive = state => {
    const journey = selectOverrunDrive(state);
    return journey && stopPlan(journey, device.clock.now());
  };

  const review = () => {
    const drive = selectDrive(getState());
    if (drive?.id !== followedId) {
      followedId = drive?.id;
      stopOffering?.();
      stopOffering = drive && offerArrival(drive.ticketId, getState, device);
      if (drive) dispatch(save(rememberPlan(LAST_DRIVE, drive.id)));
    }
    const overrunId = selectOverrunDrive(getState())?.id;
    if (overrunId !== endedId) {
      endedId = overrunId;
      if (overrunId) dispatch(save(endOverrunDrive));
    }
  };

  const unsubscribe = subscribe(review);
  review();
  return () => {
    unsubscribe();
    stopOffering?.();
  };
};
