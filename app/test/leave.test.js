import {
  selectLeaveDraft,
  selectLeaveRequests,
} from '../src/store/leave/selectors';
import {
  cancelLeave,
  editLeaveDraft,
  submitLeave,
} from '../src/store/leave/thunks';
import { selectRefusedWrites } from '../src/store/outbox';
import { startPhone } from './support/startPhone';
import { withPhone } from './support/withPhone';

const world = withPhone();
const DATES = { startDate: '2030-03-01', endDate: '2030-03-04' };

const request = async (phone, dates = DATES) => {
  await phone.dispatch(editLeaveDraft(dates));
  const { id } = phone.select(selectLeaveDraft);
  await phone.dispatch(submitLeave());
  await phone.settle();
  return id;
};
const refusals = phone =>
  phone.select(selectRefusedWrites).map(write => write.problem.code);

test('leave that was requested and cancelled offline frees its dates', async () => {
  const { phone, server } = world;
  await phone.setOnline(false);
  await phone.dispatch(cancelLeave(await request(phone)));
  await request(phone);
  await phone.setOnline(true);
  const statuses = (await server.office.list('leave')).map(each => each.status);
  expect(statuses.sort()).toEqual(['cancelled', 'pending']);
});

test('a cancellation loses to an approval that the phone had not seen', async () => {
  const { phone, server } = world;
  const id = await request(phone);
  await phone.setOnline(false);
  await server.office.patch('leave', id, { status: 'approved' });
  await phone.dispatch(cancelLeave(id));
  await phone.setOnline(true);
  expect(phone.select(selectLeaveRequests)).toMatchObject([
    { status: 'approved' },
  ]);
  expect(refusals(phone)).toEqual(['leave_not_pending']);
});

test('an overlap that only the server sees comes back as a draft to change', async () => {
  const { phone, server } = world;
  const otherPhone = await startPhone(server);
  await request(otherPhone);
  otherPhone.kill();
  const id = await request(phone);
  expect(refusals(phone)).toEqual(['leave_overlap']);

  const later = { startDate: '2030-03-05', endDate: '2030-03-05' };
  expect(await request(phone, later)).toBe(id);
  expect(refusals(phone)).toEqual([]);
  expect(await server.office.list('leave')).toHaveLength(2);
});
