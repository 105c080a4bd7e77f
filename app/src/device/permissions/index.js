import { createListeners } from '../listeners';
import { ask, onSettingsChange } from './system';

export {
  canOpenSettings,
  check as checkPermission,
  openSettings,
} from './system';

const answers = createListeners();

export const isAllowed = status =>
  status === 'granted' || status === 'approximate';

/** Shows the system's prompt, where it still may, and gives the new status. */
export const requestPermission = async name => {
  const status = await ask(name);
  answers.emit();
  return status;
};

/** Calls back whenever any permission may have changed. */
export const onPermissionChange = listener => {
  const stops = [answers.add(listener), onSettingsChange(listener)];
  return () => stops.forEach(stop => stop());
};
