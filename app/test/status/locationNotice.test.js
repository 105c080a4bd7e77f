import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  checkPermission,
  openSettings,
  requestPermission,
} from '../../src/device/permissions';
import { LocationNotice } from '../../src/features/location/LocationNotice';
import { i18n } from '../../src/locales/i18n';
import { ThemeProvider } from '../../src/theme';

jest.mock('../../src/device/permissions', () => ({
  canOpenSettings: true,
  checkPermission: jest.fn(),
  isAllowed: jest.fn(),
  onPermissionChange: jest.fn(),
  openSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

afterEach(jest.clearAllMocks);

test.each([
  ['denied', 'Location is not allowed'],
  ['blocked', 'Location is blocked'],
  ['approximate', 'Location is only approximate'],
  ['off', 'Location is switched off'],
])(
  'location that is %s says so, with a way to Settings',
  async (status, title) => {
    checkPermission.mockResolvedValue(status);
    render(
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <LocationNotice />
        </ThemeProvider>
      </I18nextProvider>,
    );

    await screen.findByText(title);
    fireEvent.press(screen.getByText('Open settings'));
    expect(openSettings).toHaveBeenCalledWith('location');
    expect(requestPermission).not.toHaveBeenCalled();
  },
);
