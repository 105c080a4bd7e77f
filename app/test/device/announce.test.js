import { AccessibilityInfo, AppState } from 'react-native';
import { announce } from '../../src/device/announce';

const spoken = () => {
  jest.runAllTimers();
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(
    0,
  );
};

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('what happens together is said together, each thing once, after other speech', () => {
  announce(undefined, 'This is required');
  announce(undefined, 'This is required');
  announce('Ready to arrive?');
  expect(spoken()).toEqual([
    ['This is required. Ready to arrive?', { queue: true }],
  ]);
});

test('nothing is said that was withdrawn, or while the app is off screen', () => {
  const withdraw = announce('Give a reason');
  withdraw();
  expect(spoken()).toEqual([]);

  AppState.currentState = 'background';
  announce('Offline');
  expect(spoken()).toEqual([]);
});
