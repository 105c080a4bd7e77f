import { QUICK_RISK } from '../../../server/test/support/records';
import {
  selectStepProblems,
  selectStopTemplate,
} from '../../src/store/forms/selectors';
import { stopJob, submitForm } from '../../src/store/forms/thunks';
import { selectRecord } from '../../src/store/records';
import { withPhone } from '../support/withPhone';
import {
  arrive,
  expense,
  receiveTicket,
  startTravel,
  startWork,
  submit,
} from '../support/work';
import { begin } from './support';

const world = withPhone();
let phone, server, ticket, assessment;
beforeEach(async () => {
  ({ phone, server } = world);
  await server.office.put('templates', [QUICK_RISK]);
  ticket = await receiveTicket(world, { requiredTemplateIds: [QUICK_RISK.id] });
  assessment = { templateId: QUICK_RISK.id, ticketId: ticket.id };
});

const assess = async values =>
  phone.dispatch(submitForm(await begin(phone, assessment, values)));
const stop = async reason =>
  phone.dispatch(stopJob(await begin(phone, assessment), reason));
const barsTo = status =>
  phone
    .select(
      selectStepProblems,
      phone.select(selectRecord, 'tickets', ticket.id),
      status,
    )
    .map(({ code }) => code);

test('a stop during work blocks Complete until a later go, and every attempt is kept', async () => {
  await submit(phone, startTravel(ticket), arrive(ticket));
  await assess({ safe: true });
  await submit(phone, startWork(ticket));
  await stop('Smell of gas');
  expect(barsTo('completed')).toContain('job_stopped');

  await assess({ safe: true });
  expect(barsTo('completed')).not.toContain('job_stopped');
  await phone.settle();
  const attempts = await server.office.list('submissions');
  expect(attempts.sort((a, b) => a.sequence - b.sequence)).toMatchObject([
    { outcome: 'go' },
    { outcome: 'stop', stopReason: 'Smell of gas', flags: ['stop'] },
    { outcome: 'go' },
  ]);
});

test("a stop goes out first, with its ticket's earlier writes", async () => {
  await phone.setOnline(false);
  await submit(phone, expense(), startTravel(ticket), arrive(ticket));
  await assess({ safe: false });
  expect(barsTo('in_progress')).toEqual(['job_stopped']);

  await phone.setOnline(true);
  const batches = server.requests
    .filter(({ url }) => url === '/sync/push')
    .map(({ body }) => body.writes.map(write => write.collection));
  expect(batches.slice(-2)).toEqual([
    ['statusEvents', 'statusEvents', 'submissions'],
    ['expenses'],
  ]);
});

test('Stop the job needs a reason, even when the answers so far say go', async () => {
  await begin(phone, assessment, { safe: true });
  expect(await stop('  ')).toMatchObject({
    saved: false,
    problems: [{ code: 'reason_required' }],
  });
});

test('a ticket that requires no assessment is stopped on the starter one', async () => {
  const plain = await receiveTicket(world);
  expect(phone.select(selectStopTemplate, plain).id).toBe('risk-assessment');
  expect(phone.select(selectStopTemplate, ticket).id).toBe(QUICK_RISK.id);
});
