import { settle as nextTurn, startPhone } from '../device/doubles/phone';
import { installLibraries } from './libraries';
import { nativeFaults } from './nativeRules';

// Long enough, together, for every button to stop resting.
const BEATS_MS = [0, 50, 400, 400];
const LAYOUT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 366, height: 600 } },
};

const workInHand = (dispatch, getState, { opening, account }) =>
  Promise.all([opening, account?.engine.idle()]);

/** Starts the app from its entry file, as `os` would, and gives a hand to work it. */
export const launchApp = async (os, server) => {
  const phone = startPhone(os);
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
  const view = ui.render(<Root />);
  const measured = new WeakSet();

  const layOut = () => {
    const waiting = view.UNSAFE_root.findAll(
      node =>
        node.type === 'View' && node.props.onLayout && !measured.has(node),
    );
    for (const node of waiting) {
      measured.add(node);
      node.props.onLayout(LAYOUT);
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
    expect([view.toJSON()].flat().flatMap(nativeFaults)).toEqual([]);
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
    within: ui.within,
    close: ui.cleanup,
    route: () => navigationRef.getCurrentRoute().name,
    open,
    tap: (name, role = 'button') =>
      press(view.getAllByRole(role, { name }).at(-1)),
    type: (label, text) =>
      perform(() => ui.fireEvent.changeText(view.getByLabelText(label), text)),
  };
};
