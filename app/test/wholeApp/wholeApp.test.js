// The whole app on its native adapters, over doubles of the native libraries.
import { STARTER_ASSESSMENT } from '@fieldjob/domain/forms/starterAssessment';
import { SAM, VAN } from '../../../server/src/demo/people';
import { signedInRoutes, signedOutRoutes } from '../../src/navigation/routes';
import { BACKGROUND_LOCATION } from '../device/doubles/phone';
import { SERVER_URL, startFakeServer } from '../support/fakeServer';
import { NEW_VAN, seedCompany } from './company';
import { launchApp } from './launchApp';

// With a cold cache, starting also compiles every library.
const COLD_START_MS = 240_000;

// A route, its parameters, and words that show when it has worked.
const VISITS = [
  ['Today', undefined, /Good \w+, Sam/],
  ['Tickets', undefined, /NF-10/],
  ['Ticket', { ticketId: 'NF-1005' }, /Timeline/],
  ['Vehicles', undefined, VAN.registration],
  ['Form', { templateId: 'vehicle-check', vehicleId: VAN.id }, /Last reading/],
  ['Form', { templateId: 'vehicle-check', vehicleId: NEW_VAN.id }, /Odometer/],
  ['SubmittedForm', { submissionId: 'van-check' }, SAM.displayName],
  ['Expenses', undefined, 'Submitted'],
  ['Expense', { expenseId: 'valves' }, 'Receipt'],
  ['Mileage', undefined, 'Private journey'],
  ['StartJourney', undefined, 'Work'],
  ['Journey', { journeyId: 'drive-private' }, 'Private journey'],
  ['Timesheet', undefined, 'This week'],
  ['Leave', undefined, 'Pending'],
  ['LeaveRequest', undefined, 'Reason'],
  ['Documents', undefined, 'Policies'],
  ['Folder', { name: 'Policies' }, 'Lone working'],
  ['Document', { documentId: 'policy' }, 'Lone working'],
  ['Document', { documentId: 'contacts' }, 'Contacts'],
  ['Knowledge', undefined, 'Safe isolation'],
  ['Article', { articleId: 'isolation' }, 'Lock off'],
  ['Messages', undefined, 'The pump is on order.'],
  ['Thread', { threadId: 'ticket:NF-1005' }, 'The pump is on order.'],
  ['Settings', undefined, SAM.email],
];
const REACHED_BY_TAPS = ['SignIn', 'FormReview'];

const ANSWERS = {
  rightPlace: 'Yes',
  trainedAndFit: 'Yes',
  equipmentSound: 'Yes',
  permitsHeld: 'Yes',
  safeAccess: 'Yes',
  mayDisturbOldFabric: 'No',
  hazardsPresent: 'Yes',
  safeToProceed: 'Yes',
};

test('every route is opened below', () => {
  const opened = [...VISITS.map(([name]) => name), ...REACHED_BY_TAPS];
  expect(new Set(opened)).toEqual(
    new Set(Object.keys({ ...signedInRoutes, ...signedOutRoutes })),
  );
});

describe.each(['ios', 'android'])('on %s', os => {
  let server, app, complaints;

  const see = words => expect(app.view.getAllByText(words)).not.toEqual([]);

  const modal = () => app.view.UNSAFE_getByType('Modal');

  const pressBack = () => app.perform(() => modal().props.onRequestClose());

  const sign = () =>
    app.perform(() => {
      const { GestureDetector } = require('react-native-gesture-handler');
      const { onBegin, onUpdate, onFinalize } = app.view
        .UNSAFE_getAllByType(GestureDetector)
        .at(-1).props.gesture.handlers;
      onBegin({ x: 20, y: 100 });
      for (let x = 40; x < 300; x += 20) onUpdate({ x, y: 60 + (x % 40) * 4 });
      onFinalize({});
    });

  const hearOfChanges = () => app.perform(() => app.socket.hear('changed'));

  const passAssessment = async () => {
    for (const [key, name] of Object.entries(ANSWERS)) {
      const { label } = STARTER_ASSESSMENT.fields.find(f => f.key === key);
      const choices = app.within(app.view.getByLabelText(label));
      await app.press(choices.getByRole('radio', { name }));
    }
    await app.tap(/^Slips/);
    await app.tap(/^Likely, Serious/, 'radio');
    await app.type('Your own control', 'Mop the floor');
    await app.tap('Next');
    await app.tap(/^Rare, Minor/, 'radio');
    await app.tap('Me', 'checkbox');
    await sign();
    await app.tap('Review');
    expect(app.route()).toBe('FormReview');
    await app.tap('Submit');
  };

  beforeAll(async () => {
    // Hermes has no plural rules.
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('undefined cannot be used as a constructor');
    });
    complaints = jest.spyOn(console, 'error');
    server = await startFakeServer();
    await seedCompany(server);
    app = await launchApp(os, server);

    expect(app.route()).toBe('SignIn');
    await app.type('Server address', SERVER_URL);
    await app.type('Work e-mail', SAM.email);
    await app.type('Password', SAM.password);
    await app.tap('Sign in');
  }, COLD_START_MS);

  afterEach(() => {
    expect(complaints.mock.calls.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    app.close();
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
    await server.close();
  });

  test.each(VISITS)('%s opens', async (name, params, words) => {
    await app.open(name, params);
    see(words);
  });

  test('a whole job reaches the office, with a position on every step', async () => {
    const { id: ticketId } = await server.addTicket({
      assignedEngineerId: SAM.id,
      siteLat: app.gps.lat,
      siteLng: app.gps.lng,
      requiredTemplateIds: ['risk-assessment', 'sign-off'],
    });
    await hearOfChanges();
    await app.open('Ticket', { ticketId });

    await app.tap('Start travel');
    await app.tap('Continue');
    await app.tap('Arrive on site');
    await app.tap('Start work');
    await passAssessment();
    await app.tap('Start work');
    await app.tap(/^Sign-off/);
    await app.tap('Take photo');
    await app.tap('Shutter');
    await app.tap('Use photo');
    await app.type('Customer name', 'Pat Lee');
    await sign();
    await app.tap('Submit');
    await app.tap('Complete');
    await app.perform(() => app.phone.moveTo('background'));
    await app.perform(() => app.phone.moveTo('active'));

    const events = await server.office.list('statusEvents', { ticketId });
    expect(events.map(({ to, lat }) => [to, lat])).toEqual(
      ['travelling', 'on_site', 'in_progress', 'completed'].map(to => [
        to,
        app.gps.lat,
      ]),
    );
    const forms = await server.office.list('submissions', { ticketId });
    const [photoId] = forms.at(-1).values.photos;
    expect(await server.office.get('media', photoId)).toMatchObject({
      mime: 'image/jpeg',
    });
  });

  test('a message that comes off screen opens from its notification', async () => {
    await app.open('Today');
    await app.perform(() => app.phone.moveTo('background'));
    await server.office.put('messages', [
      { id: 'gate', ticketId: 'NF-1005', body: 'Use the side gate.' },
    ]);
    await hearOfChanges();
    const notification = [...app.tray.shown.values()].at(-1);
    const { EventType } = require('@notifee/react-native');
    await app.perform(async () => {
      await app.tray.handlers.background({
        type: EventType.PRESS,
        detail: { notification },
      });
      await app.phone.moveTo('active');
    });

    see('Use the side gate.');
    expect((await server.office.get('messages', 'gate')).readBy).toContain(
      SAM.id,
    );
  });

  test('a receipt from the library goes on to be cropped, and outlives a stray Back', async () => {
    await app.open('Expense');
    await app.tap('Library');
    await pressBack();
    await app.tap('Use photo');
    expect(app.view.getByRole('button', { name: 'Photo 1 of 1' })).toBeTruthy();
  });

  test('one sheet leads to the next, shows toasts, and closes on Back', async () => {
    const { showToast } = require('../../src/controls');
    await app.open('Ticket', { ticketId: 'NF-1005' });
    await app.tap('Manage');
    await app.tap(/^Add a work note/);
    await app.perform(() => showToast('Not saved'));
    expect(app.within(modal()).getByText('Not saved')).toBeTruthy();

    await pressBack();
    expect(app.view.UNSAFE_queryByType('Modal')).toBeNull();
    see('Not saved');
  });

  test('a journey is measured while the app is off screen', async () => {
    BACKGROUND_LOCATION[os].forEach(name => app.phone.granted.add(name));
    await app.open('StartJourney');
    await app.tap(/^Start/);
    await app.perform(() => app.phone.moveTo('background'));
    for (let leg = 0; leg < 4; leg++) {
      await app.perform(async () => {
        await jest.advanceTimersByTimeAsync(20_000);
        app.gps.moveNorth(400);
      });
    }
    await app.perform(() => app.phone.moveTo('active'));
    await app.open('Mileage');
    await app.tap(/^Stop/);

    expect(app.route()).toBe('Journey');
    see('1.0 miles');
  });

  test('signing out stops the GPS and the service', async () => {
    await app.open('Settings');
    expect(Boolean(app.tray.service)).toBe(os === 'android');
    await app.tap('Sign out');
    await app.tap('Sign out');

    expect(app.route()).toBe('SignIn');
    expect([app.gps.isRunning, app.tray.service]).toEqual([false, null]);
  });
});
