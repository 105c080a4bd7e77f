import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  Button,
  ChoiceGroup,
  ErrorBoundary,
  SwitchRow,
  Text,
} from '../../src/controls';
import { useNow } from '../../src/hooks/useNow';
import '../../src/locales/i18n';
import { ThemeProvider } from '../../src/theme';

const show = element => render(element, { wrapper: ThemeProvider });
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const wait = milliseconds => act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T23:58:30Z') }));

test('a double tap on a button counts once', () => {
  const onPress = jest.fn();
  show(<Button title="Save" onPress={onPress} />);

  press('button', 'Save');
  press('button', 'Save');
  expect(onPress).toHaveBeenCalledTimes(1);

  wait(400);
  press('button', 'Save');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('"No" is a chosen answer, and nothing is chosen in advance', () => {
  const options = [
    { value: true, label: 'Yes' },
    { value: false, label: 'No' },
  ];
  show(<ChoiceGroup label="Safe?" options={options} />);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();

  screen.rerender(
    <ChoiceGroup label="Safe?" options={options} value={false} />,
  );
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});

test('a multiple choice ticks and unticks', () => {
  const onChange = jest.fn();
  const options = ['Height', 'Gas'].map(value => ({ value, label: value }));
  show(
    <ChoiceGroup
      multiple
      options={options}
      value={['Gas']}
      onChange={onChange}
    />,
  );

  press('checkbox', 'Height');
  press('checkbox', 'Gas');
  expect(onChange.mock.calls).toEqual([[['Gas', 'Height']], [[]]]);
});

test('a switch row is one switch to a screen reader', () => {
  const onChange = jest.fn();
  show(<SwitchRow label="Half day" value onChange={onChange} />);

  expect(screen.getByRole('switch')).toBeChecked();
  press('switch', 'Half day');
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a render error offers another try', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  };
  show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );

  broken = false;
  press('button', 'Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  log.mockRestore();
});

test('useNow turns on the minute, and catches up on resume', () => {
  const { result } = renderHook(() => useNow());
  wait(30_000);
  expect(result.current).toBe(Date.parse('2027-01-06T23:59:00Z'));

  jest.setSystemTime(new Date('2027-01-07T07:15:10Z'));
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  act(() => onAppState('active'));
  expect(result.current).toBe(Date.parse('2027-01-07T07:15:10Z'));
});
