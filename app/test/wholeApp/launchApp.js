import { Platform } from 'react-native';
import { settle as nextTurn, startPhone } from '../device/doubles/phone';
import { installLibraries } from './libraries';
import { nativeFaults } from './nativeRules';
import { safeAreaFaults } from './safeAreas';

// Long enough, together, for every button to stop resting.
const BEATS_MS = [0, 50, 400, 400];

export const LAYOUT = { x: 0, y: 0, width: 366, height: 600 };

const workInHand = (dispatch, getState, { opening, account }) =>
  Promise.all([opening, account?.engine.idle()]);

/** Starts the app from its entry file, and gives a hand to work it. */
export const launchApp = async server => {
  const phone = startPhone(Platform.OS);
  const outside = installLibraries(phone, server);
  const ui = require('@testing-library/react-native/pure');
  // The server needs these three. Loading the library above would reset the list.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const { store } = require('../../src/store/appStore');
  const { navigationRef } = require('../../src/navigation/navigationRef');
  const Root = register.mock.lastCall[1]();
  const Activity = ({ life }) => <Root key={life} />;
  const view = ui.render(<Activity life={1} />);
  const measured = new WeakSet();

  const layOut = () => {
    const waiting = view.UNSAFE_root.findAll(
      node =>
        node.type === 'View' && node.props.onLayout && !measured.has(node),
    );
    for (const node of waiting) {
      measured.add(node);
      node.props.onLayout({ nativeEvent: { layout: LAYOUT } });
    }
  };

  /** Runs an action and all that follows from it, then inspects the native views. */
  const perform = async (action = () => {}) => {
    for (const ms of BEATS_MS) {
      await ui.act(async () => {
        await (ms === 0 ? action() : layOut());
        await jest.advanceTimersByTimeAsync(ms);
        await store.dispatch(workInHand);
        await nextTurn();
      });
    }
    const roots = [view.toJSON()].flat();
    expect([
      ...roots.flatMap(nativeFaults),
      ...roots.flatMap(root => safeAreaFaults(root)),
    ]).toEqual([]);
  };

  // A handler's promise may wait on timers, so it is not awaited.
  const press = element =>
    perform(() => {
      ui.fireEvent.press(element);
    });

  const open = (name, params) => {
    const above = name === 'Today' ? [] : [{ name, params }];
    const routes = [{ name: 'Today' }, ...above];
    return perform(() => navigationRef.reset({ routes }));
  };

  await perform();
  return {
    ...outside,
    phone,
    view,
    perform,
    press,
    pressIn: element => perform(() => ui.fireEvent(element, 'pressIn')),
    within: ui.within,
    close: ui.cleanup,
    /** As when Android ends the activity and leaves the process running. */
    remount: () => perform(() => view.rerender(<Activity life={2} />)),
    route: () => navigationRef.getCurrentRoute().name,
    open,
    tap: (name, role = 'button') =>
      press(view.getAllByRole(role, { name }).at(-1)),
    type: (label, text) =>
      perform(() => ui.fireEvent.changeText(view.getByLabelText(label), text)),
  };
};
