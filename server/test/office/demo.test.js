import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '#domain/dates';
import { TICKET_STATUSES } from '#domain/ticketStatus';
import { startDemo } from '../../src/demo/startDemo.js';
import { ukDay } from '../../src/ukTime.js';
import { officeClient, requester, signIn } from '../support/clients.js';
import { installation } from '../support/command.js';
import { aStep } from '../support/records.js';
import { makeFolder, removeFolder } from '../support/server.js';

async function withDemo(dataDir, visit) {
  const demo = await startDemo({ dataDir });
  try {
    const phone = await signIn(
      demo.url,
      (await requester(demo.url)('GET', '/demo')).body,
    );
    return await visit({
      ...demo,
      phone,
      office: officeClient(demo.url, demo.officeKey),
    });
  } finally {
    await demo.close();
  }
}

const waitingOn = (day, tickets) =>
  tickets.filter(
    ticket =>
      ticket.status === 'assigned' && ukDay(ticket.scheduledStart) === day,
  );

describe('the demo', () => {
  test('has something on every screen, and keeps what a visitor did', async t => {
    const dataDir = await makeFolder();
    t.after(() => removeFolder(dataDir));

    const first = await withDemo(
      dataDir,
      async ({ url, phone, office, officeKey, reference }) => {
        assert.match(url, /^http:\/\/127\.0\.0\.1:/);
        const view = await phone.pull();
        assert.deepEqual(
          new Set(view.tickets.map(({ status }) => status)),
          new Set(TICKET_STATUSES),
        );
        assert.deepEqual(
          Object.keys(view).filter(name => view[name]?.length === 0),
          [],
        );
        const urgent = waitingOn(ukDay(Date.now()), view.tickets).find(
          ({ priority }) => priority === 'urgent',
        );
        const { stops, hazards, notes } = urgent.siteHistory.at(-1);
        assert.deepEqual(
          [stops, hazards, notes].map(list => list.length > 0),
          [true, true, true],
        );

        await phone.send('statusEvents', aStep(reference, 'travelling'));
        await office.patch('engineers', phone.id, {
          password: 'forgotten',
          disabled: true,
        });
        return { officeKey, tickets: await office.list('tickets') };
      },
    );

    await withDemo(dataDir, async ({ office, officeKey }) =>
      assert.deepEqual(
        { officeKey, tickets: await office.list('tickets') },
        first,
      ),
    );

    const later = Date.now() + 10 * DAY_MS;
    t.mock.method(Date, 'now', () => later);
    await withDemo(dataDir, async ({ phone }) =>
      assert.equal(
        waitingOn(ukDay(later), (await phone.pull()).tickets).length,
        2,
      ),
    );
  });

  test("never puts its account into a real company's folder", async t => {
    const { run } = await installation(t);
    const { code, stderr } = await run('demo', '--port', '0');
    assert.equal(code, 1);
    assert.match(stderr, /holds a real company/);
    assert.doesNotMatch((await run('company', 'list')).stdout, /Northfield/);
  });
});
