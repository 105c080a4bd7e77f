import { STARTER_ASSESSMENT } from '@fieldjob/domain/forms/starterAssessment';
import {
  selectStandingStops,
  selectDraftsFor,
} from '../../src/store/forms/selectors';
import { stopJob, submitForm } from '../../src/store/forms/thunks';
import { stopJourney, submitJourney } from '../../src/store/journeys/thunks';
import {
  selectLeaveDraft,
  selectLeaveRequests,
} from '../../src/store/leave/selectors';
import {
  cancelLeave,
  editLeaveDraft,
  submitLeave,
} from '../../src/store/leave/thunks';
import { selectMedia } from '../../src/store/media';
import {
  discardWrite,
  retryWrite,
  selectRefusedWrites,
} from '../../src/store/outbox';
import { readPoints } from '../../src/store/points';
import { selectOpenEntry } from '../../src/store/timesheet/selectors';
import { clockOut, typeNote } from '../../src/store/timesheet/thunks';
import { begin, fill } from '../forms/support';
import { drive, setOff } from '../support/driving';
import { answerStatus } from '../support/faults';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { act } = work;
const world = withPhone();
let phone;
let server;

beforeEach(() => {
  ({ phone, server } = world);
});

const refused = () => phone.select(selectRefusedWrites);
const refuseNextWrite = () => server.fail('/sync/push', answerStatus(413));

const askForLeave = async (on, startDate, endDate = startDate) => {
  await on.dispatch(editLeaveDraft({ startDate, endDate }));
  await act(on, submitLeave());
};

describe('leave that clashes with a request from another phone', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await askForLeave(await startPhone(server), '2030-06-03', '2030-06-07');
    await askForLeave(phone, '2030-06-04');
  });

  test('correcting one of two refusals leaves the other in sight', async () => {
    await askForLeave(phone, '2030-06-06');
    await phone.setOnline(true);
    expect(phone.select(selectLeaveDraft).startDate).toBe('2030-06-04');
    await askForLeave(phone, '2030-06-11');
    expect(refused()).toMatchObject([{ record: { startDate: '2030-06-06' } }]);
  });

  test('a request cancelled meanwhile leaves no refusal and no draft', async () => {
    await act(phone, cancelLeave(phone.select(selectLeaveRequests)[0].id));
    await phone.setOnline(true);
    expect(refused()).toEqual([]);
    expect(phone.select(selectLeaveDraft)).toBeUndefined();
  });
});

test('a refused stop still stops the job, and can be sent again', async () => {
  const ticket = await work.receiveTicket(world);
  const target = { templateId: STARTER_ASSESSMENT.id, ticketId: ticket.id };
  const [{ key }] = STARTER_ASSESSMENT.fields;
  const form = await begin(phone, target, { [key]: true });
  refuseNextWrite();
  await act(phone, stopJob(form, 'Smell of gas'));
  expect(phone.select(selectStandingStops, ticket)).toHaveLength(1);
  expect(phone.select(selectDraftsFor, target)).toEqual([]);

  await act(phone, retryWrite(refused()[0].clientId));
  expect(await server.office.list('submissions')).toMatchObject([
    { outcome: 'stop', stopReason: 'Smell of gas' },
  ]);
});

test('a refused go cannot be sent again behind a later stop, which it would lift', async () => {
  const fields = [{ key: 'safe', label: 'Is it safe?', type: 'boolean' }];
  await server.office.put('templates', [
    { id: 'quick', name: 'Quick', kind: 'risk_assessment', fields },
  ]);
  const ticket = await work.receiveTicket(world);
  const target = { templateId: 'quick', ticketId: ticket.id };
  await phone.setOnline(false);
  await act(phone, submitForm(await begin(phone, target, { safe: true })));
  await act(phone, stopJob(await begin(phone, target), 'Smell of gas'));
  server.fail('/sync/push', answerStatus(413), 2);
  await phone.setOnline(true);

  await act(phone, retryWrite(refused()[0].clientId));
  expect(phone.select(selectStandingStops, ticket)).toHaveLength(1);
});

describe('a form with a photo in a field that is now hidden', () => {
  let form;
  let photoId;

  beforeEach(async () => {
    const showIf = { key: 'leak', is: true };
    const fields = [
      { key: 'leak', label: 'Is there a leak?', type: 'boolean' },
      { key: 'photos', label: 'The leak', type: 'photo', showIf },
    ];
    await server.office.put('templates', [
      { id: 'leaks', name: 'Leaks', kind: 'general', fields },
    ]);
    const { id: ticketId } = await work.receiveTicket(world);
    form = await begin(phone, { templateId: 'leaks', ticketId });
    photoId = await work.keepPhoto(phone, form.id);
    await fill(phone, form, { photos: [photoId], leak: false });
    await phone.setOnline(false);
    await act(phone, submitForm(form));
    await phone.restart();
  });

  test('still has the photo when a refusal reopens it', async () => {
    refuseNextWrite();
    await phone.setOnline(true);
    await fill(phone, form, { leak: true });
    await act(phone, submitForm(form));
    expect(work.idsOf(await server.office.list('media'))).toEqual([photoId]);
  });

  test('never sends the photo, which goes once the form is accepted', async () => {
    await phone.setOnline(true);
    await phone.restart();
    expect(await server.office.list('media')).toEqual([]);
    expect(phone.select(selectMedia, photoId)).toBeUndefined();
  });

  test('takes the photo with it when it is discarded', async () => {
    refuseNextWrite();
    await phone.setOnline(true);
    await act(phone, discardWrite(refused()[0].clientId));
    expect(phone.disk.files.size).toBe(0);
  });
});

test('discarding a refused journey deletes its route', async () => {
  const id = await setOff(phone, { type: 'private' });
  await drive(phone, 0, 300);
  await act(phone, stopJourney());
  refuseNextWrite();
  await act(phone, submitJourney(id));
  await act(phone, discardWrite(refused()[0].clientId));
  expect(await phone.dispatch(readPoints(id))).toEqual([]);
});

test('a refused clock-out keeps its note for the next one', async () => {
  await work.submit(phone, work.timeEntry({ clockIn: '2024-05-01T08:00:00Z' }));
  await act(phone, typeNote(phone.select(selectOpenEntry).id, 'Overtime'));
  refuseNextWrite();
  await act(phone, clockOut());
  await act(phone, clockOut());
  expect(await server.office.list('timeEntries')).toMatchObject([
    { note: 'Overtime' },
  ]);
});

test("a proxy's bare 413 is given a reason in words", async () => {
  server.fail('/sync/push', () => ({ status: 413, data: '<h1>413</h1>' }));
  await work.submit(phone, work.expense());
  expect(refused()[0].problem.message).toBe('This is too large to send');
});
