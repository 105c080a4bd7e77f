// What an engineer does with the phone. Each launch loads the libraries afresh,
// so they are required when needed.
import { PASSWORD, SERVER_URL } from '../support/fakeServer';

export const movesOn = app => ({
  see: words => expect(app.view.getAllByText(words)).not.toEqual([]),

  hasButton: name => app.view.queryAllByRole('button', { name }).length > 0,

  async signIn({ email, password = PASSWORD }) {
    if (app.view.queryByLabelText('Server address')) {
      await app.type('Server address', SERVER_URL);
    }
    await app.type('Work e-mail', email);
    await app.type('Password', password);
    await app.tap('Sign in');
  },

  async signOut() {
    await app.open('Settings');
    await app.tap('Sign out');
    await app.tap('Sign out');
  },

  hearOfChanges: () => app.perform(() => app.socket.hear('changed')),

  moveTo: state => app.perform(() => app.phone.moveTo(state)),

  /** The office assigns a ticket at the phone's own position, and it is opened. */
  async openNewTicket(fields) {
    const ticket = await app.server.addTicket({
      siteLat: app.gps.lat,
      siteLng: app.gps.lng,
      ...fields,
    });
    await app.hearOfChanges();
    await app.open('Ticket', { ticketId: ticket.id });
    return ticket;
  },

  /** Android gives Back to the modal on top, or else to the app's listeners. */
  pressBack: () =>
    app.perform(() => {
      const modal = app.view.UNSAFE_queryAllByType('Modal').at(-1);
      if (modal) modal.props.onRequestClose();
      else require('react-native').DeviceEventEmitter.emit('hardwareBackPress');
    }),

  sign: () =>
    app.perform(() => {
      const { GestureDetector } = require('react-native-gesture-handler');
      const { onBegin, onUpdate, onFinalize } = app.view
        .UNSAFE_getAllByType(GestureDetector)
        .at(-1).props.gesture.handlers;
      onBegin({ x: 20, y: 100 });
      for (let x = 40; x < 300; x += 20) onUpdate({ x, y: 60 + (x % 40) * 4 });
      onFinalize({});
    }),

  async takePhoto() {
    await app.tap('Take photo');
    await app.tap('Shutter');
    await app.tap('Use photo');
  },

  /** In Android's dialog, or in the calendar that iOS shows under the field. */
  async pickDate(label, day) {
    const {
      DateTimePickerAndroid,
    } = require('@react-native-community/datetimepicker');
    await app.tap(label);
    const { onValueChange } =
      app.view.UNSAFE_queryAllByType('DateTimePicker').at(-1)?.props ??
      DateTimePickerAndroid.open.mock.lastCall[0];
    await app.perform(() => onValueChange({}, new Date(`${day}T12:00`)));
  },

  /** Moves north in equal legs, 20 s apart. */
  async drive(meters, legs) {
    for (let leg = 0; leg < legs; leg++) {
      await app.perform(async () => {
        await jest.advanceTimersByTimeAsync(20_000);
        app.gps.moveNorth(meters / legs);
      });
    }
  },

  tapNotification: notification =>
    app.perform(async () => {
      await app.tray.handlers.background({
        type: require('@notifee/react-native').EventType.PRESS,
        detail: { notification },
      });
      await app.phone.moveTo('active');
    }),
});
