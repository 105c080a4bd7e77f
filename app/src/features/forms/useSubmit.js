import { FIX_MAX_AGE_MS } from '@fieldjob/domain/geo';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../controls';
import { watchLocation } from '../../device/location';
import { submitForm } from '../../store/forms/thunks';
import { selectIsOnline } from '../../store/syncStatus';

const FORM_ROUTES = ['Form', 'FormReview'];
const AFTER_OPENING_MS = 150;

// A watch goes quiet while the phone stands still, and each new one brings a fix.
const keepFixFresh = () => {
  let stopWatching;
  const watchAfresh = () => {
    stopWatching?.();
    stopWatching = watchLocation();
    timer = setTimeout(watchAfresh, FIX_MAX_AGE_MS / 2);
  };
  let timer = setTimeout(watchAfresh, AFTER_OPENING_MS);
  return () => {
    clearTimeout(timer);
    stopWatching?.();
  };
};

/** Closes the form, and shows its ticket whichever screen it was opened from. */
const leave = (navigation, { ticketId }) => {
  const routes = navigation
    .getState()
    .routes.filter(({ name }) => !FORM_ROUTES.includes(name));
  if (ticketId && routes.at(-1).name !== 'Ticket') {
    routes.push({ name: 'Ticket', params: { ticketId } });
  }
  navigation.reset({ routes, index: routes.length - 1 });
};

/** Gives `submit` and `close`, and meanwhile keeps a position ready to submit with. */
export const useSubmit = (form, template, isStop) => {
  const { t } = useTranslation('forms');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  const close = () => leave(navigation, form);
  const submit = async () => {
    const { saved } = await dispatch(submitForm(form));
    if (saved) close();
    // A toast would cover the ticket's own word that the job is stopped.
    if (saved && !isStop) {
      showToast(t('submitted', { name: template.name }), {
        message: isOnline ? undefined : t('sentLater'),
      });
    }
  };

  useFocusEffect(keepFixFresh);

  return { submit, close };
};
