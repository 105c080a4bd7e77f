import { selectTicketNotices } from '../../src/store/notices';
import {
  selectUndoableStep,
  selectUnexplainedArrival,
} from '../../src/store/status/selectors';
import { takeStep, undoStep } from '../../src/store/status/thunks';
import {
  selectTimeline,
  selectVisitTotals,
} from '../../src/store/status/timeline';
import { selectClockSkewMs } from '../../src/store/syncStatus';
import { selectHold } from '../../src/store/ticketNotes/selectors';
import { reach } from '../support/driving';
import { withPhone } from '../support/withPhone';
import { act, officeChanges, officeList, receiveTicket } from '../support/work';
import { addNote, AT_ORIGIN, shown, tap } from './support';

const MINUTE = 60_000;
const world = withPhone();
let phone;
let ticket;

const sentEvents = () => officeList(world.server, 'statusEvents');
const sentSteps = async () => (await sentEvents()).map(event => event.to);
const timeline = () =>
  phone
    .select(selectTimeline, shown(phone, ticket))
    .map(({ record }) => record.to ?? record.kind);
const keepWarm = () => phone.device.location.watchLocation();

beforeEach(async () => {
  phone = world.phone;
  ticket = await receiveTicket(world, {
    ...AT_ORIGIN,
    requiredTemplateIds: ['risk-assessment'],
  });
});

describe('the tap', () => {
  test('changes the status at once, and sends its own time when Undo closes', async () => {
    const at = new Date(phone.clock.now()).toISOString();
    await tap(phone, ticket);
    expect(shown(phone, ticket).status).toBe('travelling');
    await reach(phone, 5000, 0);
    await phone.advance(9999);
    expect(await sentEvents()).toEqual([]);
    await phone.advance(1);
    expect(await sentEvents()).toMatchObject([
      { at, accuracy: 10, distanceFromSiteMeters: 5000 },
    ]);
    expect(phone.select(selectUndoableStep)).toBeNull();
  });

  test('made twice is one step', async () => {
    await Promise.all(
      [1, 2].map(() => act(phone, takeStep(ticket, 'travelling'))),
    );
    expect(timeline()).toEqual(['travelling']);
  });

  test('on a blocked step saves nothing, and names the form that is missing', async () => {
    await tap(phone, ticket, 'on_site');
    const { problems } = await tap(phone, ticket);
    expect(problems).toMatchObject([
      {
        code: 'risk_assessment_required',
        params: { templateId: 'risk-assessment' },
      },
    ]);
    expect(shown(phone, ticket).status).toBe('on_site');
  });

  test('on "Already here" writes both steps with one fix', async () => {
    await tap(phone, ticket, 'on_site');
    await reach(phone, 20, 0);
    await phone.advance(10_000);
    const [travel, arrival] = await sentEvents();
    expect(travel).toMatchObject({
      to: 'travelling',
      distanceFromSiteMeters: 20,
    });
    expect(arrival).toMatchObject({
      to: 'on_site',
      lat: travel.lat,
      at: travel.at,
    });
  });

  test('for another job pauses the one in hand, and Resume swaps them back', async () => {
    const other = await receiveTicket(world);
    const holds = () =>
      [ticket, other].map(
        each => phone.select(selectHold, shown(phone, each))?.kind,
      );
    await tap(phone, ticket);
    await tap(phone, other);
    expect(holds()).toEqual(['paused', undefined]);
    await addNote(phone, ticket, 'resumed');
    expect(holds()).toEqual([undefined, 'paused']);
    await phone.advance(15_000);
    expect(await officeList(world.server, 'ticketNotes')).toHaveLength(3);
  });
});

describe('Undo', () => {
  test('is not offered once the office has given the job to someone else', async () => {
    await tap(phone, ticket);
    await tap(phone, ticket);
    const { id } = await world.server.addEngineer('Tom Reid');
    await officeChanges(world, ticket, { assignedEngineerId: id });
    expect(phone.select(selectUndoableStep)).toBeNull();
  });

  test('leaves the office knowing nothing', async () => {
    await tap(phone, ticket, 'on_site');
    await act(phone, undoStep());
    await phone.advance(MINUTE);
    expect(shown(phone, ticket).status).toBe('assigned');
    expect(await sentEvents()).toEqual([]);
    expect(phone.device.location.watchers.size).toBe(0);
  });

  test('takes back only the last step, as the next one sends the one before', async () => {
    await tap(phone, ticket);
    await tap(phone, ticket);
    expect(await sentSteps()).toEqual(['travelling']);
    await act(phone, undoStep());
    await act(phone, undoStep());
    expect(shown(phone, ticket).status).toBe('travelling');
  });

  test.each([
    ['after 10 s, though a fix is still awaited', () => phone.advance(10_000)],
    [
      'when the app leaves the screen',
      async () => phone.device.appState.setActive(false),
    ],
    ['when a note builds on the step', () => addNote(phone, ticket, 'paused')],
    ['on a restart', () => phone.restart()],
  ])('closes %s', async (name, happen) => {
    await tap(phone, ticket);
    await happen();
    await act(phone, undoStep());
    await phone.advance(15_000);
    expect(await sentSteps()).toEqual(['travelling']);
  });
});

describe('the fix', () => {
  const sentFix = async () => {
    await phone.advance(15_000);
    const [{ accuracy, noFixReason }] = await sentEvents();
    return accuracy ?? noFixReason;
  };
  const offer = async (...accuracies) => {
    for (const accuracy of accuracies) await reach(phone, 0, 1, { accuracy });
  };

  test('is a warm one, when that is good', async () => {
    keepWarm();
    await offer(30);
    await tap(phone, ticket);
    await offer(5);
    expect(await sentFix()).toBe(30);
  });

  test.each([
    ['the first good to 50 m', [400, 50, 5], 50],
    ['else the best seen', [400, 90, 200], 90],
    ['else none, with the reason', [], 'timeout'],
  ])('is %s', async (name, accuracies, expected) => {
    await tap(phone, ticket);
    await offer(...accuracies);
    expect(await sentFix()).toBe(expected);
    expect(phone.device.location.watchers.size).toBe(0);
  });

  test.each(['denied', 'unavailable'])(
    'says when location is %s',
    async code => {
      await tap(phone, ticket);
      phone.device.location.emitError(code);
      expect(await sentFix()).toBe(code);
    },
  );

  test('scenario: Stale fix', async () => {
    await tap(phone, ticket, 'on_site');
    await reach(phone, 9000, 0, {
      accuracy: 5,
      t: phone.clock.now() - 40 * MINUTE,
    });
    await reach(phone, 0, 0, { lat: 0, lng: 0 });
    await phone.advance(12_000);
    await reach(phone, 10, 0, { accuracy: 20 });
    expect((await sentEvents())[1]).toMatchObject({
      accuracy: 20,
      distanceFromSiteMeters: 10,
    });
  });

  test.each([
    ['leaves the screen', () => phone.device.appState.setActive(false)],
    ['is killed', () => phone.restart()],
  ])(
    'is the best so far when the app %s, and never changes',
    async (name, happen) => {
      await tap(phone, ticket);
      await offer(90);
      await happen();
      await phone.settle();
      expect(await sentSteps()).toEqual(['travelling']);
      await offer(5);
      expect(await sentFix()).toBe(90);
    },
  );

  test('far from the site asks for a reason until one is given', async () => {
    const unexplained = () =>
      phone.select(selectUnexplainedArrival, shown(phone, ticket));
    await tap(phone, ticket, 'on_site');
    await reach(phone, 2000, 0);
    await addNote(phone, ticket, 'correction', { eventId: unexplained().id });
    expect(unexplained()).toBeUndefined();
    expect((await sentEvents())[1].flags).toEqual(['far_from_site']);
  });
});

describe('the record', () => {
  test('keeps the order tapped when the clock jumps back, and is flagged', async () => {
    const order = ['travelling', 'eta', 'on_site', 'note'];
    await phone.setOnline(false);
    await tap(phone, ticket);
    phone.clock.jump(-60 * MINUTE);
    await addNote(phone, ticket, 'eta');
    await tap(phone, ticket);
    await addNote(phone, ticket, 'note');
    await phone.advance(15_000);
    expect(timeline()).toEqual(order);
    await phone.setOnline(true);
    expect(timeline()).toEqual(order);
    expect((await sentEvents())[1].flags).toEqual(['wrong_clock']);
    expect(phone.select(selectClockSkewMs)).toBeLessThan(-59 * MINUTE);
  });

  test('shows what the office did, and stops the totals at a cancellation', async () => {
    await tap(phone, ticket);
    await phone.advance(15_000);
    await officeChanges(world, ticket, { priority: 'urgent' });
    await officeChanges(world, ticket, { status: 'cancelled' });
    expect(timeline()).toEqual(['travelling', 'changed', 'cancelled']);
    const later = phone.clock.now() + 60 * MINUTE;
    expect(
      phone.select(selectVisitTotals, shown(phone, ticket), later).travelMs,
    ).toBeLessThan(MINUTE);
  });

  test('reaches the office after a conflict, which the server wins and is told once', async () => {
    await phone.setOnline(false);
    await tap(phone, ticket);
    await tap(phone, ticket);
    await phone.advance(15_000);
    await world.server.office.patch('tickets', ticket.id, {
      status: 'cancelled',
    });
    await phone.setOnline(true);
    expect(shown(phone, ticket).status).toBe('cancelled');
    expect(phone.select(selectTicketNotices)).toHaveLength(1);
    expect(await sentEvents()).toMatchObject([
      { applied: false },
      { applied: false },
    ]);
  });
});
