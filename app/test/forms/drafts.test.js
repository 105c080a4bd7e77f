import {
  aVehicle,
  SIGNATURE,
  SITE,
} from '../../../server/test/support/records';
import { selectDrafts } from '../../src/store/drafts';
import {
  selectDelivery,
  selectFormLock,
  selectRefusal,
} from '../../src/store/forms/selectors';
import {
  answerField,
  deleteFormDraft,
  submitForm,
} from '../../src/store/forms/thunks';
import { retryUpload } from '../../src/store/media';
import { selectPendingCounts } from '../../src/store/outbox';
import { selectRecord } from '../../src/store/records';
import { selectSessionStatus } from '../../src/store/session/selectors';
import { answerStatus } from '../support/faults';
import { withPhone } from '../support/withPhone';
import { act, keepPhoto, receiveTicket } from '../support/work';
import { begin, fill } from './support';

const SIGNED = { customerName: 'Pat Lee', signature: SIGNATURE };

const world = withPhone();
let phone, server, office, ticket, signOff;
beforeEach(async () => {
  ({ phone, server } = world);
  ({ office } = server);
  ticket = await receiveTicket(world);
  signOff = { templateId: 'sign-off', ticketId: ticket.id };
});

const drafts = () => phone.select(selectDrafts, 'form');
const submit = form => act(phone, submitForm(form));

test('a form that was only looked at leaves no draft', async () => {
  await begin(phone, signOff);
  expect(drafts()).toEqual([]);
});

test('scenario: Draft loss', async () => {
  const { id } = await begin(phone, signOff, { workDone: 'Replaced the fa' });
  await phone.restart();
  expect(await begin(phone, signOff)).toMatchObject({
    id,
    values: { workDone: 'Replaced the fa' },
  });
});

test('two taps on Submit and a late keystroke make one form and no draft', async () => {
  const form = await begin(phone, signOff, SIGNED);
  await Promise.all([submit(form), submit(form)]);
  await phone.dispatch(answerField(form, 'workDone', 'Too late'));
  expect(await office.list('submissions')).toMatchObject([{ values: SIGNED }]);
  expect(drafts()).toEqual([]);
});

test('scenario: Session ends mid-form', async () => {
  await begin(phone, signOff, { workDone: 'New fan' });
  server.fail('/sync', answerStatus(401));
  await phone.sync();
  expect(phone.select(selectSessionStatus)).toBe('signedOut');

  await phone.signIn(server.engineer);
  await submit(await begin(phone, signOff, SIGNED));
  expect(await office.list('submissions')).toMatchObject([
    { values: { workDone: 'New fan', ...SIGNED } },
  ]);
});

test('scenario: Template version', async () => {
  const fuel = { key: 'fuel', label: 'Fuel', type: 'single', required: true };
  const flue = { key: 'flue', label: 'Flue', type: 'text', required: true };
  const publish = async fields => {
    await office.put('templates', [
      { id: 'boiler', name: 'Boiler', kind: 'general', fields },
    ]);
    await phone.sync();
  };
  const boiler = { templateId: 'boiler', ticketId: ticket.id };
  await publish([{ ...fuel, options: ['Gas', 'Oil'] }]);
  await begin(phone, boiler, { fuel: 'Oil' });
  await publish([{ ...fuel, options: ['Gas'] }, flue]);
  await phone.restart();

  await submit(await begin(phone, boiler));
  expect(await office.list('submissions')).toMatchObject([
    { templateVersion: 1, values: { fuel: 'Oil' } },
  ]);
  expect((await begin(phone, boiler)).templateVersion).toBe(2);
});

test('a form has a position only when a fresh fix is at hand', async () => {
  const { location } = phone.device;
  const submitAfterFix = async ageMs => {
    location.emitFix({ ...SITE, accuracy: 8, t: phone.clock.now() - ageMs });
    const form = await begin(phone, signOff, SIGNED);
    await submit(form);
    return office.get('submissions', form.id);
  };
  location.watchLocation();
  expect((await submitAfterFix(40 * 60_000)).lat).toBeUndefined();
  expect(await submitAfterFix(5000)).toMatchObject(SITE);
});

test('a form is not shown as received until its photos are', async () => {
  const form = await begin(phone, signOff, SIGNED);
  const photo = await keepPhoto(phone, form.id);
  const delivery = () =>
    phone.select(selectDelivery, { ...form, mediaIds: [photo] });
  await fill(phone, form, { photos: [photo] });
  await phone.setOnline(false);
  await submit(form);
  expect(delivery()).toBe('waiting');

  server.fail('/media', answerStatus(500));
  await phone.setOnline(true);
  expect(delivery()).toBe('uploadFailed');
  await phone.dispatch(retryUpload(photo));
  await phone.settle();
  expect(delivery()).toBe('received');
});

test('a draft is deleted with its photos, but a submitted form is not', async () => {
  const draft = await begin(phone, signOff);
  await fill(phone, draft, { photos: [await keepPhoto(phone, draft.id)] });
  await phone.dispatch(deleteFormDraft(draft));
  expect(drafts()).toEqual([]);
  expect(phone.disk.files.size).toBe(0);

  await phone.setOnline(false);
  const form = await begin(phone, signOff, SIGNED);
  await submit(form);
  await phone.dispatch(deleteFormDraft(form));
  expect(phone.select(selectRecord, 'submissions', form.id)).toBeDefined();
});

test.each([
  ['cancelled', async () => ({ status: 'cancelled' })],
  [
    'removed',
    async () => ({ assignedEngineerId: (await server.addEngineer()).id }),
  ],
])('a %s ticket locks its draft and keeps it', async (lock, change) => {
  const form = await begin(phone, signOff, SIGNED);
  await office.patch('tickets', ticket.id, await change());
  await phone.sync();
  await fill(phone, form, { customerName: 'Changed' });

  expect(phone.select(selectFormLock, form)).toBe(lock);
  expect((await submit(form)).saved).toBe(false);
  expect(drafts()).toMatchObject([{ values: SIGNED }]);
});

test('a refused form reopens with its reason, and can be sent again', async () => {
  const form = await begin(phone, signOff, SIGNED);
  server.fail('/sync/push', answerStatus(400));
  await submit(form);
  expect(await begin(phone, signOff)).toMatchObject({
    id: form.id,
    values: SIGNED,
  });
  expect(phone.select(selectRefusal, form).message).toBe('A 400.');

  await submit(form);
  expect(await office.list('submissions')).toHaveLength(1);
  expect(phone.select(selectPendingCounts).total).toBe(0);
});

test('the odometer cannot fall below a check that is still waiting to go', async () => {
  const van = aVehicle();
  const odometer = { key: 'odometer', label: 'Miles', type: 'number' };
  await office.put('vehicles', [van]);
  await office.put('templates', [
    { id: 'miles', name: 'Miles', kind: 'vehicle_check', fields: [odometer] },
  ]);
  await office.patch('engineers', server.engineer.id, { vehicleIds: [van.id] });
  await phone.sync();
  await phone.setOnline(false);
  const check = async miles =>
    submit(
      await begin(
        phone,
        { templateId: 'miles', vehicleId: van.id },
        { odometer: miles },
      ),
    );

  expect((await check(42100)).saved).toBe(true);
  expect((await check(42050)).problems).toMatchObject([
    { code: 'odometer_too_low', params: { last: '42,100' } },
  ]);
});
