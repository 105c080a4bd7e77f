import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ownServerUrl } from '../../device/ownServerUrl';
import { selectPreferences } from '../../store/preferences';
import { selectSignOutReason } from '../../store/session/selectors';
import { signIn } from '../../store/session/thunks';

// A failure that is not one field's fault shows above the form.
const fieldOfFailure = {
  invalid_address: 'serverUrl',
  insecure_address: 'serverUrl',
  not_a_server: 'serverUrl',
  wrong_password: 'password',
};

export const useSignIn = () => {
  const { t } = useTranslation('signIn');
  const dispatch = useDispatch();
  const remembered = useSelector(selectPreferences);
  const signOutReason = useSelector(selectSignOutReason);
  const [values, setValues] = useState({
    serverUrl: ownServerUrl ?? remembered.serverUrl,
    email: remembered.email,
    password: '',
  });
  const [errors, setErrors] = useState({});
  const [notice, setNotice] = useState(signOutReason);
  const [busy, setBusy] = useState(false);

  const change = field => text => {
    setValues(current => ({ ...current, [field]: text }));
    setErrors(({ [field]: mended, ...others }) => others);
  };

  const submit = async (details = values) => {
    if (busy) return;
    const missing = Object.keys(values).filter(field => !details[field]);
    setErrors(
      Object.fromEntries(missing.map(field => [field, t(`missing.${field}`)])),
    );
    if (missing.length > 0) return;

    setNotice(null);
    setBusy(true);
    const failure = await dispatch(signIn(details));
    setBusy(false);
    const field = fieldOfFailure[failure];
    const besideField = field === 'password' || (field && !ownServerUrl);
    if (besideField) setErrors({ [field]: t(`failure.${failure}`) });
    else setNotice(failure);
  };

  return { values, errors, notice, busy, change, submit };
};
