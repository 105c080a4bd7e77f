// The whole app on its native adapters, over doubles of the native libraries.
import { STARTER_ASSESSMENT } from '@fieldjob/domain/forms/starterAssessment';
import { Platform } from 'react-native';
import { SAM, VAN } from '../../../server/src/demo/people';
import { signedInRoutes, signedOutRoutes } from '../../src/navigation/routes';
import { BACKGROUND_LOCATION } from '../device/doubles/phone';
import { NEW_VAN, seedCompany } from './company';
import { LAYOUT } from './launchApp';
import { INSETS, safeAreaFaults } from './safeAreas';
import { withApp } from './withApp';

// A route, its parameters, and words that show when it has worked.
const VISITS = [
  ['Today', undefined, /Good \w+, Sam/],
  ['Tickets', undefined, /NF-10/],
  ['Ticket', { ticketId: 'NF-1005' }, /Timeline/],
  ['Ticket', { ticketId: 'NF-1007' }, 'Aireside Plumbing Supplies'],
  ['Ticket', { ticketId: 'NF-1007' }, /^Depot to/],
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

const app = withApp({ seed: seedCompany, engineer: SAM });

const modal = () => app.view.UNSAFE_getByType('Modal');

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
  await app.sign();
  await app.tap('Review');
  expect(app.route()).toBe('FormReview');
  await app.tap('Submit');
};

test("React Native's own files are those of this platform", () => {
  const file =
    require.resolve('../../../node_modules/react-native/Libraries/Utilities/BackHandler');
  expect(file).toMatch(`BackHandler.${global.PHONE_OS}.js`);
  expect(Platform.OS).toBe(global.PHONE_OS);
});

test.each(VISITS)('%s opens', async (name, params, words) => {
  await app.open(name, params);
  app.see(words);
});

test('filters are drawn ahead, and catch up under the finger, where a ticket is drawn too', async () => {
  const hiddenCount = words =>
    app.view.queryAllByText(words, { includeHiddenElements: true }).length -
    app.view.queryAllByText(words).length;
  await app.open('Tickets');

  await app.perform();
  expect(hiddenCount('Completed')).toBeGreaterThan(0);

  const tab = app.view.getByRole('tab', { name: /^Completed/ });
  await app.type('Search tickets', 'qqq');
  expect(hiddenCount(/^No tickets match/)).toBe(0);
  await app.pressIn(tab);
  expect(hiddenCount(/^No tickets match/)).toBe(1);
  await app.press(tab);
  await app.type('Search tickets', '');

  const [card] = app.view.getAllByRole('button', { name: /Completed/ });
  await app.pressIn(card);
  expect(hiddenCount('Manage')).toBe(1);
  await app.press(card);
  app.see('Timeline');
  await app.tap('Back');
  expect(app.route()).toBe('Tickets');
});

test("a search puts the list at its top without a slide, so a filter's old place never shows", async () => {
  const { scrollTo } = require('react-native').ScrollView.prototype;
  await app.open('Tickets');
  await app.type('Search tickets', 'NF');
  expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, y: 0, animated: false });
});

test('a change that came in the pocket stays unread when a notification opens another ticket', async () => {
  const { id } = await app.openNewTicket({ assignedEngineerId: SAM.id });
  await app.moveTo('background');
  await app.server.office.patch('tickets', id, { accessNotes: 'Side door' });
  await app.server.addTicket({ assignedEngineerId: SAM.id });
  await app.hearOfChanges();
  await app.tapNotification([...app.tray.shown.values()].at(-1));
  expect(app.hasButton('Got it')).toBe(false);

  await app.open('Ticket', { ticketId: id });
  expect(app.hasButton('Got it')).toBe(true);
  await app.tap('Back');
  await app.open('Ticket', { ticketId: id });
  expect(app.hasButton('Got it')).toBe(false);
});

test('a whole job reaches the office, with a position on every step', async () => {
  const { id: ticketId } = await app.openNewTicket({
    assignedEngineerId: SAM.id,
    requiredTemplateIds: ['risk-assessment', 'sign-off'],
  });

  await app.tap('Start travel');
  await app.tap('Continue');
  await app.tap('Arrive on site');
  await app.tap('Start work');
  await passAssessment();
  await app.tap('Start work');
  await app.tap(/^Sign-off/);
  await app.takePhoto();
  await app.type('Customer name', 'Pat Lee');
  await app.sign();
  await app.tap('Submit');
  await app.tap('Complete');
  await app.moveTo('background');
  await app.moveTo('active');

  const events = await app.server.office.list('statusEvents', { ticketId });
  expect(events.map(({ to, lat }) => [to, lat])).toEqual(
    ['travelling', 'on_site', 'in_progress', 'completed'].map(to => [
      to,
      app.gps.lat,
    ]),
  );
  const forms = await app.server.office.list('submissions', { ticketId });
  const [photoId] = forms.at(-1).values.photos;
  expect(await app.server.office.get('media', photoId)).toMatchObject({
    mime: 'image/jpeg',
  });
});

test('a screen reader starts at the title, and hears a step and an error once each', async () => {
  const { announceForAccessibilityWithOptions: speak, sendAccessibilityEvent } =
    require('react-native').AccessibilityInfo;
  await app.openNewTicket({ assignedEngineerId: SAM.id });
  speak.mockClear();

  await app.tap('Already here');
  await app.open('LeaveRequest');
  await app.tap('Submit');

  expect(speak.mock.calls.map(([words]) => words)).toEqual([
    'Arrived.',
    'Start date: This is required. End date: This is required.',
  ]);
  const [title, event] = sendAccessibilityEvent.mock.lastCall;
  expect([title.props.children, event]).toEqual(['Request leave', 'focus']);
});

test('a receipt from the library goes on to be cropped, and outlives a stray Back', async () => {
  await app.open('Expense');
  await app.tap('Library');
  await app.pressBack();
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

  await app.pressBack();
  expect(app.view.UNSAFE_queryByType('Modal')).toBeNull();
  app.see('Not saved');
});

// Every step of every test here checks the screen and its modals against INSETS.
describe('safe areas', () => {
  test.each([
    ['a header and a footer', 'Expense'],
    ['a list', 'Tickets'],
    ['a scrolling page', 'Today'],
  ])('%s would be caught under taller bars', async (what, route) => {
    await app.open(route);
    const tallerBars = { top: INSETS.top + 40, bottom: INSETS.bottom + 40 };

    expect(safeAreaFaults(app.view.toJSON(), tallerBars)).toHaveLength(2);
  });

  test('a sheet and a toast stay below the status bar', async () => {
    const { StyleSheet } = require('react-native');
    const Toast = require('react-native-toast-message').default;
    await app.open('Ticket', { ticketId: 'NF-1005' });
    await app.tap('Manage');
    const tallest = modal()
      .findAllByType('View')
      .map(({ props }) => StyleSheet.flatten(props.style)?.maxHeight);
    const toasts = app.view.UNSAFE_getAllByType(Toast);

    expect(tallest).toContain(LAYOUT.height - INSETS.top);
    expect(toasts.map(({ props }) => props.topOffset > INSETS.top)).toEqual([
      true,
      true,
    ]);
  });

  test('the page for a screen that has crashed keeps clear of both bars', async () => {
    console.error.mockImplementationOnce(() => {});
    await app.open('Ticket');
    console.error.mockClear();

    expect(app.hasButton('Go back')).toBe(true);
  });
});

test('a journey is measured while the app is off screen', async () => {
  BACKGROUND_LOCATION[Platform.OS].forEach(name => app.phone.granted.add(name));
  await app.open('StartJourney');
  await app.tap(/^Start/);
  await app.moveTo('background');
  await app.drive(1600, 4);
  await app.moveTo('active');
  await app.open('Mileage');
  await app.tap(/^Stop/);

  expect(app.route()).toBe('Journey');
  app.see('1.0 miles');
});

test('signing out stops the GPS and the service', async () => {
  expect(Boolean(app.tray.service)).toBe(Platform.OS === 'android');
  await app.signOut();

  expect(app.route()).toBe('SignIn');
  expect([app.gps.isRunning, app.tray.service]).toEqual([false, null]);
});
