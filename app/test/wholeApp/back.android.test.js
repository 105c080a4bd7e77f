// Android's Back, through React Native's own BackHandler and each modal.
import { withApp } from './withApp';

const app = withApp();
let leaveApp;

const modals = () => app.view.UNSAFE_queryAllByType('Modal').length;

const valueOf = label => app.view.getByLabelText(label).props.value;

beforeAll(() => {
  leaveApp = jest.spyOn(require('react-native').BackHandler, 'exitApp');
});

afterEach(() => leaveApp.mockClear());

test('Back closes a sheet, then a screen, and leaves the app only from Today', async () => {
  await app.openNewTicket();
  await app.tap('Manage');

  await app.pressBack();
  expect([modals(), app.route()]).toEqual([0, 'Ticket']);
  await app.pressBack();
  expect(app.route()).toBe('Today');
  expect(leaveApp).not.toHaveBeenCalled();
  await app.pressBack();
  expect(leaveApp).toHaveBeenCalledTimes(1);
});

test('the app comes back signed in after Back has ended its activity', async () => {
  await app.moveTo('background');
  await app.remount();
  await app.moveTo('active');

  expect(app.route()).toBe('Today');
  expect(app.tray.service).not.toBeNull();
});

test('Back closes the camera and the viewer, but drops no photo', async () => {
  await app.open('Expense');
  await app.tap('Take photo');
  await app.pressBack();
  expect([modals(), app.route()]).toEqual([0, 'Expense']);

  await app.tap('Take photo');
  await app.tap('Shutter');
  await app.pressBack();
  await app.tap('Use photo');

  await app.tap('Photo 1 of 1');
  expect(modals()).toBe(1);
  await app.pressBack();
  expect([modals(), app.route()]).toEqual([0, 'Expense']);
});

test.each([
  ['LeaveRequest', undefined, 'Reason'],
  ['Thread', { threadId: 'ticket:boiler' }, 'Reply'],
  ['Form', { templateId: 'sign-off', ticketId: 'boiler' }, 'Customer name'],
])('Back from %s keeps what was typed', async (route, params, label) => {
  await app.openNewTicket({ id: 'boiler' });
  await app.open(route, params);
  await app.type(label, 'Half a thought');
  await app.pressBack();
  expect(app.route()).toBe('Today');

  await app.open(route, params);
  expect(valueOf(label)).toBe('Half a thought');
});

test('Back leaves open a sheet whose text is kept nowhere else', async () => {
  await app.openNewTicket({ requiredTemplateIds: ['risk-assessment'] });
  await app.tap('Already here');
  await app.tap('Start work');
  await app.tap('Stop the job');
  await app.type('Another reason', 'Smell of gas');
  await app.pressBack();

  expect(valueOf('Another reason')).toBe('Smell of gas');
});

test('Back cannot return to the work after signing out', async () => {
  await app.signOut();
  await app.pressBack();

  expect(app.route()).toBe('SignIn');
  expect(leaveApp).toHaveBeenCalledTimes(1);
});
