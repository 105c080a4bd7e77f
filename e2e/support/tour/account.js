// Working offline, a write that is refused, Settings, and signing out and in.
import { SAM } from '../../../server/src/demo/people.js';

async function goWithoutSignal({
  phone,
  office,
  go,
  pass,
  see,
  back,
  close,
  peek,
}) {
  await phone.goOffline();
  await see('Today offline', 'Offline.');
  await go('Leave', 'Leave', 'Request leave');
  const cancel = phone.text('Wedding').locator('..').getByRole('button');
  await go('Cancel leave sheet', cancel, 'Cancel this request?');
  await close('Cancel leave sheet', 'Cancel request');
  await back('Leave');
  await pass('Settings offline', 'Settings', 'You are offline');
  await go('Sync failure', 'Sync now', 'Could not sync just now');
  await peek('Sign out sheet', 'Sign out', 'has not reached the office');

  await office.patch('leave', 'long-weekend', { status: 'approved' });
  await phone.goOnline();
  await see('Refused write', 'not accepted');
  await go('Discard sheet', 'Discard', 'Discard this for good?');
  await close('Discard sheet', 'Discard');
  await back('Settings');
}

async function signOutAndIn({ phone, go, pass, see, peek, row }) {
  await pass('Settings', 'Settings', 'Permissions');
  await phone.context.clearPermissions();
  await peek('Location sheet', row('Location'), 'What your location is');
  await phone.context.grantPermissions(['geolocation', 'camera', 'microphone']);
  await go('Sign out sheet', 'Sign out', 'Sign out?');
  await pass('Sign-in', 'Sign out', 'Work e-mail');
  await go('Sign-in errors', 'Sign in', 'Enter your password');
  await phone.signIn(SAM);
  await see('Today', 'Hartwell & Daughters Bakery');
}

export async function account(tour) {
  await goWithoutSignal(tour);
  await signOutAndIn(tour);
}
