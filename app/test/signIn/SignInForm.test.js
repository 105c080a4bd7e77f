import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { SignInForm } from '../../src/features/signIn/SignInForm';
import '../../src/locales/i18n';
import { selectSessionStatus } from '../../src/store/session/selectors';
import { ThemeProvider } from '../../src/theme';
import { PASSWORD, SERVER_URL } from '../support/fakeServer';
import { withPhone } from '../support/withPhone';

const world = withPhone({ engineer: null });

const signInAt = address => {
  render(
    <Provider store={world.phone.store}>
      <ThemeProvider>
        <SignInForm />
      </ThemeProvider>
    </Provider>,
  );
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent.changeText(
    screen.getByLabelText('Work e-mail'),
    world.server.engineer.email,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
};

test('on a phone the engineer names the server', async () => {
  signInAt(SERVER_URL);
  await waitFor(
    () => expect(world.phone.select(selectSessionStatus)).toBe('signedIn'),
    { timeout: 20_000 },
  );
});

test.each([
  ['', "Enter your company's server address"],
  ['http://jobs.example.com', /must start with https/],
])('the address "%s" is refused beside its field', async (address, words) => {
  signInAt(address);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
