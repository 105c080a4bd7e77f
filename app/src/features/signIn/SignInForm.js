import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, TextField } from '../../controls';
import { ownServerUrl } from '../../device/ownServerUrl';
import { useDemoSignIn } from './useDemoSignIn';
import { useSignIn } from './useSignIn';

const verbatim = { autoCapitalize: 'none', autoCorrect: false };

export const SignInForm = () => {
  const { t } = useTranslation('signIn');
  const { values, errors, notice, busy, change, submit } = useSignIn();
  // Only a finished address is asked about, never each one typed on the way.
  const [finishedAddress, setFinishedAddress] = useState(values.serverUrl);
  const demo = useDemoSignIn(finishedAddress);
  const [revealed, setRevealed] = useState(false);
  const emailInput = useRef(null);
  const passwordInput = useRef(null);

  const field = name => ({
    ...verbatim,
    value: values[name],
    error: errors[name],
    onChangeText: change(name),
  });
  const leadsTo = input => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => input.current.focus(),
  });

  return (
    <>
      {notice && (
        <Banner
          announced
          tone={notice === 'expired' ? 'info' : 'danger'}
          message={t(`failure.${notice}`)}
        />
      )}
      {!ownServerUrl && (
        <TextField
          {...field('serverUrl')}
          {...leadsTo(emailInput)}
          label={t('server')}
          hint={t('serverHint')}
          placeholder={t('serverExample')}
          icon="web"
          inputMode="url"
          onBlur={() => setFinishedAddress(values.serverUrl)}
        />
      )}
      <TextField
        {...field('email')}
        {...leadsTo(passwordInput)}
        ref={emailInput}
        label={t('email')}
        icon="email-outline"
        inputMode="email"
        autoComplete="username"
      />
      <TextField
        {...field('password')}
        ref={passwordInput}
        label={t('password')}
        icon="lock-outline"
        autoComplete="current-password"
        secureTextEntry={!revealed}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'conceal' : 'reveal')}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <Button large title={t('submit')} busy={busy} onPress={() => submit()} />
      {demo && (
        <Button
          variant="outlined"
          icon="play-circle-outline"
          title={t('demo')}
          onPress={() => submit(demo)}
        />
      )}
    </>
  );
};
