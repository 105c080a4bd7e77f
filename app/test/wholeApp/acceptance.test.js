// The acceptance checks on the native adapters, in order, on one new company.
import { STARTER_VEHICLE_CHECK } from '@fieldjob/domain/forms/starterTemplates';
import { VAN } from '../../../server/src/demo/people';
import { BACKGROUND_LOCATION } from '../device/doubles/phone';
import { withApp } from './withApp';

const [FRIDAY, MONDAY, TUESDAY] = ['2030-03-01', '2030-03-04', '2030-03-05'];

const app = withApp();

const officeHas = (collection, filters) =>
  app.server.office.list(collection, filters);

// A step waits out its Undo, unless the app leaves the screen.
const pocketThePhone = async () => {
  await app.moveTo('background');
  await app.moveTo('active');
};

const openSignOff = async () => {
  const { id: ticketId } = await app.openNewTicket();
  await app.tap('Already here');
  await app.tap('Start work');
  await app.tap(/^Sign-off/);
  await app.type('Customer name', 'Pat Lee');
  return ticketId;
};

const cancel = async ticketId => {
  await app.server.office.patch('tickets', ticketId, { status: 'cancelled' });
  await app.hearOfChanges();
};

test('acceptance check 1: a suspended company is told so and stays on Sign-in', async () => {
  await app.signOut();
  await app.server.setCompanyStatus('suspended');
  await app.signIn(app.server.engineer);

  app.see("Your company's account is not active");
  expect(app.route()).toBe('SignIn');

  await app.server.setCompanyStatus('active');
  await app.signIn(app.server.engineer);
});

test('acceptance check 2: a new company shows "No tickets assigned" and "Clock in"', () => {
  expect(app.route()).toBe('Today');
  app.see('No tickets assigned');
  expect(app.hasButton('Clock in')).toBe(true);
});

test('acceptance check 3: Start travel with location allowed makes an event with coordinates', async () => {
  BACKGROUND_LOCATION[app.phone.os].forEach(name =>
    app.phone.granted.add(name),
  );
  const { id: ticketId } = await app.openNewTicket();
  await app.tap('Start travel');
  await pocketThePhone();

  expect(await officeHas('statusEvents', { ticketId })).toMatchObject([
    { to: 'travelling', lat: app.gps.lat, lng: app.gps.lng },
  ]);
  expect(await app.server.office.get('tickets', ticketId)).toMatchObject({
    status: 'travelling',
  });
  await cancel(ticketId);
});

test('acceptance check 4: Start work is blocked until the risk assessment is submitted', async () => {
  const { id: ticketId } = await app.openNewTicket({
    requiredTemplateIds: ['risk-assessment'],
  });
  await app.tap('Already here');
  await app.tap('Start work');

  app.see('Complete risk assessment first');
  await pocketThePhone();
  expect(await app.server.office.get('tickets', ticketId)).toMatchObject({
    status: 'on_site',
  });
  await cancel(ticketId);
});

test('acceptance check 5: a sign-off with no signature shows a required error and is not submitted', async () => {
  const ticketId = await openSignOff();
  await app.tap('Submit');

  app.see('This is required');
  await pocketThePhone();
  expect(await officeHas('submissions')).toEqual([]);
  await cancel(ticketId);
});

test('acceptance check 6: offline, a form with two photos counts as 1 form and 2 media, then all are sent', async () => {
  const ticketId = await openSignOff();
  await pocketThePhone();
  await app.perform(() => app.signal.set(false));
  await app.takePhoto();
  await app.takePhoto();
  await app.sign();
  await app.tap('Submit');
  await app.open('Today');
  app.see(/1 form and 2 media/);

  await app.perform(() => app.signal.set(true));
  expect(app.view.queryByText(/1 form|\d media/)).toBeNull();
  expect(await officeHas('submissions')).toMatchObject([{ state: 'synced' }]);
  expect(await officeHas('media')).toMatchObject([
    { uploadState: 'done' },
    { uploadState: 'done' },
  ]);
  await cancel(ticketId);
});

test('acceptance check 7: £25.00 with no receipt cannot be saved', async () => {
  await app.open('Expense');
  await app.type('Amount', '25.00');
  await app.tap('Tools', 'radio');
  await app.tap('Save');

  app.see('Receipt required over £10');
  expect(app.route()).toBe('Expense');
});

test('acceptance check 8: 8,047 m shows 5.0 miles and takes a ticket; a private journey offers none', async () => {
  const record = async (type, meters) => {
    await app.open('StartJourney');
    await app.tap(type, 'radio');
    await app.tap('Start recording');
    await app.drive(meters, 8);
    await app.open('Mileage');
    await app.tap('Stop journey');
  };
  const { id: ticketId, reference } = await app.openNewTicket();

  await record('Work', 8047);
  app.see('5.0 miles');
  await app.tap(/^Ticket,/);
  await app.tap(new RegExp(reference), 'radio');
  await app.tap('Submit');
  expect(await officeHas('journeys')).toMatchObject([
    { distanceMeters: 8047, ticketId },
  ]);

  await record('Private', 800);
  app.see('Private journey');
  expect([app.route(), app.hasButton(/^Ticket,/)]).toEqual(['Journey', false]);
});

test('acceptance check 9: with an open clock-in only Clock out is shown', async () => {
  await app.open('Today');
  await app.tap('Clock in');

  expect(['Clock in', 'Clock out'].filter(app.hasButton)).toEqual([
    'Clock out',
  ]);
});

test('acceptance check 10: Friday to Monday is 2 days, and an overlap with approved leave is refused', async () => {
  const request = async (start, end) => {
    await app.open('LeaveRequest');
    await app.pickDate('Start date', start);
    await app.pickDate('End date', end);
  };

  await request(FRIDAY, MONDAY);
  app.see('2 days');
  await app.tap('Submit');
  const [{ id }] = await officeHas('leave');
  await app.server.office.patch('leave', id, { status: 'approved' });
  await app.hearOfChanges();

  await request(MONDAY, TUESDAY);
  await app.tap('Submit');
  app.see(/overlaps your approved leave/);
  expect(await officeHas('leave')).toHaveLength(1);
});

test('acceptance check 11: a reading of 41,900 fails on a vehicle last read at 42,000', async () => {
  const { office, engineer } = app.server;
  await office.put('vehicles', [{ ...VAN, lastOdometer: 42_000 }]);
  await office.patch('engineers', engineer.id, { vehicleIds: [VAN.id] });
  await app.hearOfChanges();
  await app.open('Vehicles');
  await app.tap('Start check');
  await app.type(STARTER_VEHICLE_CHECK.fields[0].label, '41,900');
  await app.tap('Submit');

  app.see('The odometer cannot be below the last reading of 42,000');
  expect(app.route()).toBe('Form');
});

test('acceptance check 12: a message notifies in the background, and opens read', async () => {
  const { office, engineer } = app.server;
  const body = 'Bring the van in on Friday';
  await app.open('Today');
  await app.moveTo('background');
  await office.put('messages', [{ id: 'van', engineerId: engineer.id, body }]);
  await app.hearOfChanges();
  await app.tapNotification(
    [...app.tray.shown.values()].find(shown => shown.body === body),
  );

  expect(app.route()).toBe('Thread');
  app.see(body);
  expect((await office.get('messages', 'van')).readBy).toContain(engineer.id);
});
