import { openShelf } from '../../src/sync/shelf';
import { createDisk, diskAdapters } from '../support/disk';

test('a long write that is cut short never leaves half of a large value', async () => {
  const disk = createDisk();
  let writesLeft = Infinity;
  const gate = name => (disk.isFull = name === 'setMany' && !writesLeft--);
  const database = diskAdapters(disk, { gate }).storage.open('account');
  const shelf = await openShelf(database);
  const [before, after] = ['a'.repeat(500_000), 'b'.repeat(600_000)];
  await shelf.write([['large', before]]);

  writesLeft = 1;
  const small = Array.from({ length: 899 }, (_, index) => [`${index}`, index]);
  await expect(
    shelf.write([...small, ['large', after], ['last', 0]]),
  ).rejects.toThrow('full');

  const found = await (await openShelf(database)).read(['large']);
  expect([before, after].includes(found.get('large'))).toBe(true);
});
