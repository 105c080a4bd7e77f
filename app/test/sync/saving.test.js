import {
  discardDraft,
  putDraft,
  selectDraft,
  selectLocal,
} from '../../src/store/drafts';
import { selectUnsentWrites } from '../../src/store/outbox';
import { appendPoints, readPoints } from '../../src/store/points';
import { save } from '../../src/store/save';
import { selectSessionStatus } from '../../src/store/session/selectors';
import { selectSaveFailures } from '../../src/store/syncStatus';
import { accountDatabase } from '../support/disk';
import { withPhone } from '../support/withPhone';
import { expense, journey, keepPhoto, routeOf, submit } from '../support/work';

const world = withPhone();
const draft = { kind: 'expense', id: 'a' };

const watchBatches = phone => {
  const batches = [];
  phone.beforeDiskCall = (name, [entries]) => {
    if (name === 'setMany') batches.push(JSON.stringify(entries));
  };
  return batches;
};

test.each([
  ['setMany', { drafts: 1, writes: 0 }],
  ['removeMany', { drafts: 0, writes: 1 }],
])(
  'a kill at %s leaves the draft or its write, never both',
  async (call, left) => {
    const { phone } = world;
    await phone.setOnline(false);
    await phone.dispatch(putDraft('expense', 'a', { merchant: 'Esso' }));
    phone.beforeDiskCall = name => name === call && phone.kill();
    await submit(phone, { ...expense(), draft });
    phone.beforeDiskCall = null;
    await phone.restart();
    expect({
      drafts: phone.select(selectDraft, 'expense', 'a') ? 1 : 0,
      writes: phone.select(selectUnsentWrites).length,
    }).toEqual(left);
  },
);

test('a failed save is shown, and changes nothing', async () => {
  const { phone } = world;
  await phone.dispatch(putDraft('expense', 'a', { merchant: 'Esso' }));
  phone.disk.isFull = true;
  const { saved } = await submit(phone, { ...expense(), draft });
  expect(saved).toBe(false);
  expect(phone.select(selectSaveFailures)).toBe(1);
  expect(phone.select(selectDraft, 'expense', 'a')).toBeDefined();
  expect(phone.select(selectUnsentWrites)).toEqual([]);
});

test('text that could not be saved stays on screen, and goes with the next save', async () => {
  const { phone } = world;
  phone.disk.isFull = true;
  await phone.dispatch(putDraft('note', 'a', 'Leak under the sink'));
  expect(phone.select(selectSaveFailures)).toBe(1);
  phone.disk.isFull = false;
  await submit(phone, expense());
  await phone.restart();
  expect(phone.select(selectDraft, 'note', 'a')).toBe('Leak under the sink');
});

test('a plan is decided after earlier saves, and problems stop it', async () => {
  const { phone } = world;
  const tap = () =>
    phone.dispatch(
      save(state => ({
        problems: selectLocal(state, 'tap', 'a') ? [{ code: 'again' }] : [],
        locals: [{ kind: 'tap', id: 'a', value: true }],
      })),
    );
  expect(await Promise.all([tap(), tap()])).toEqual([
    { saved: true, problems: [] },
    { saved: false, problems: [{ code: 'again' }] },
  ]);
});

test('keystrokes show at once, and a burst of them is one write', async () => {
  const { phone } = world;
  const batches = watchBatches(phone);
  const saves = [...'boiler'].map(key =>
    phone.dispatch(putDraft('note', 'a', (text = '') => text + key)),
  );
  expect(phone.select(selectDraft, 'note', 'a')).toBe('boiler');
  await Promise.all(saves);
  expect(batches).toHaveLength(1);
});

test('a keystroke during Submit does not bring the draft back', async () => {
  const { phone } = world;
  await phone.dispatch(putDraft('expense', 'a', { merchant: 'Ess' }));
  phone.beforeDiskCall = () => {
    phone.beforeDiskCall = null;
    phone.dispatch(putDraft('expense', 'a', { merchant: 'Esso' }));
  };
  await submit(phone, { ...expense(), draft });
  await phone.restart();
  expect(phone.select(selectDraft, 'expense', 'a')).toBeUndefined();
});

test('a huge value survives a restart, and leaves nothing behind', async () => {
  const { phone } = world;
  const keysBefore = [...accountDatabase(phone).keys()];
  const text = '🔧'.repeat(700_000);
  await phone.dispatch(putDraft('note', 'a', text));
  await phone.restart();
  expect(phone.select(selectDraft, 'note', 'a') === text).toBe(true);
  await phone.dispatch(discardDraft('note', 'a'));
  expect([...accountDatabase(phone).keys()]).toEqual(keysBefore);
});

test('data from a newer app is an error, and is left alone', async () => {
  const { phone } = world;
  accountDatabase(phone).set('format', '3');
  const before = [...accountDatabase(phone)];
  await phone.restart();
  expect(phone.select(selectSessionStatus)).toBe('failed');
  expect([...accountDatabase(phone)]).toEqual(before);
});

test('discarding a draft deletes its photos and points', async () => {
  const { phone } = world;
  const photo = await keepPhoto(phone, 'a');
  await phone.dispatch(putDraft('journey', 'a', { photos: [photo] }));
  await phone.dispatch(appendPoints('a', routeOf(3)));
  await phone.dispatch(discardDraft('journey', 'a'));
  expect(phone.disk.files.size).toBe(0);
  expect(await phone.dispatch(readPoints('a'))).toEqual([]);
});

describe("a journey's points", () => {
  test('one more costs the same after 20,000 as after 1,000', async () => {
    const { phone } = world;
    const costAfter = async (id, count) => {
      await phone.dispatch(appendPoints(id, routeOf(count)));
      const batches = watchBatches(phone);
      await phone.dispatch(appendPoints(id, routeOf(1, count)));
      return batches.join().length;
    };
    const short = await costAfter('a', 1000);
    expect(await costAfter('b', 20_000)).toBeLessThan(short * 1.1);
    await phone.restart();
    expect(await phone.dispatch(readPoints('a'))).toEqual(routeOf(1001));
  });

  test('carry on in order after a kill part-way through a replacement', async () => {
    const { phone } = world;
    await phone.dispatch(appendPoints('a', routeOf(1000)));
    phone.beforeDiskCall = name => name === 'removeMany' && phone.kill();
    await phone.dispatch(
      save({ routes: [{ journeyId: 'a', points: routeOf(10) }] }),
    );
    phone.beforeDiskCall = null;
    await phone.restart();
    await phone.dispatch(appendPoints('a', routeOf(600, 10)));
    expect(await phone.dispatch(readPoints('a'))).toEqual(routeOf(610));
  });

  test('never leave the phone when it is private', async () => {
    const { phone, server } = world;
    const write = journey({ type: 'private', points: routeOf(5) });
    await submit(phone, write);
    const push = server.requests.find(({ url }) => url === '/sync/push');
    expect(push.body.writes[0].record.points).toEqual([]);
    expect(await phone.dispatch(readPoints(write.record.id))).toHaveLength(5);
  });
});
