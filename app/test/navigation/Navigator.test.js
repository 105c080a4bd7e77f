import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider, useSelector } from 'react-redux';
import { Screen } from '../../src/controls';
import '../../src/locales/i18n';
import { openScreen } from '../../src/navigation/navigationRef';
import { Navigator } from '../../src/navigation/Navigator';
import { ThemeProvider } from '../../src/theme';

const selectCount = jest.fn(state => state.count);
const Counter = () => <Screen title={`Count ${useSelector(selectCount)}`} />;
const Titled = ({ route }) => (
  <Screen title={route.params?.title ?? route.name} />
);
const mockScreens = { Counter, Titled };

jest.mock('../../src/navigation/routes', () => ({
  signedOutRoutes: { SignIn: () => mockScreens.Titled },
  signedInRoutes: {
    Today: () => mockScreens.Counter,
    Article: () => mockScreens.Titled,
  },
}));

const store = configureStore({
  reducer: { count: (count = 0, { type }) => count + Number(type === 'add') },
});

const app = signedIn => (
  <Provider store={store}>
    <ThemeProvider>
      <Navigator signedIn={signedIn} />
    </ThemeProvider>
  </Provider>
);

beforeEach(() => jest.useFakeTimers());

test('a screen asked for on a cold start opens once the engineer is in', async () => {
  openScreen('Article', { title: 'Office' });
  render(app(false));
  await screen.findByText('SignIn');

  screen.rerender(app(true));
  expect(await screen.findByText('Office')).toBeOnTheScreen();
});

test('a covered screen is hidden and idle, and is up to date on return', async () => {
  render(app(true));
  await act(async () => openScreen('Article'));
  expect(screen.queryByText('Count 0')).toBeNull();

  selectCount.mockClear();
  await act(async () => store.dispatch({ type: 'add' }));
  expect(selectCount).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Count 1')).toBeOnTheScreen();
});
