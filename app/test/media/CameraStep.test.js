import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ask, check, openSettings } from '../../src/device/permissions/system';
import { CameraStep } from '../../src/features/media/capture/CameraStep';
import '../../src/locales/i18n';
import { ThemeProvider } from '../../src/theme';

const mockCamera = { takePhoto: jest.fn(), torch: false };

jest.mock('../../src/device/permissions/system', () => ({
  ask: jest.fn(),
  check: jest.fn(),
  openSettings: jest.fn(),
  canOpenSettings: true,
  onSettingsChange: () => () => {},
}));
jest.mock('../../src/device/media/Viewfinder', () => {
  const React = require('react');
  return {
    Viewfinder: ({ ref, torch, onReady }) => {
      mockCamera.torch = torch;
      React.useImperativeHandle(ref, () => mockCamera);
      React.useEffect(() => onReady({ hasTorch: true }), [onReady]);
      return null;
    },
  };
});

const onBusy = jest.fn();
const open = async (kind, statuses, onCapture) => {
  check.mockImplementation(async name => statuses[name]);
  ask.mockImplementation(check);
  render(<CameraStep kind={kind} onBusy={onBusy} onCapture={onCapture} />, {
    wrapper: ThemeProvider,
  });
  await act(async () => {});
};
const press = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => jest.useFakeTimers());

test('a denied camera prompts to open Settings', async () => {
  await open('photo', { camera: 'blocked' });

  await press('button', 'Open settings');

  expect(openSettings).toHaveBeenCalledWith('camera');
  expect(screen.queryByRole('button', { name: 'Shutter' })).toBeNull();
});

test('a denied microphone warns that the video will be silent', async () => {
  await open('video', { camera: 'granted', microphone: 'blocked' });

  expect(screen.getByText(/no sound/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});

test('a photo that fails can be taken again, with the torch still on', async () => {
  const photo = { uri: 'file:///tmp/photo.jpg' };
  const onCapture = jest.fn();
  mockCamera.takePhoto
    .mockRejectedValueOnce(new Error('Busy'))
    .mockResolvedValueOnce(photo);
  await open('photo', { camera: 'granted' }, onCapture);

  await press('switch', 'Torch');
  await press('button', 'Shutter');
  expect(screen.getByText(/could not be taken/)).toBeTruthy();
  await press('button', 'Shutter');

  expect(mockCamera.torch).toBe(true);
  expect(onCapture.mock.calls).toEqual([[photo]]);
  expect(onBusy.mock.calls.flat()).toEqual([true, false, true, false]);
});
