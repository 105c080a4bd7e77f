import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { ENGINEER_COLLECTIONS, OFFICE_SCHEMAS } from '#domain/schemas/office';
import { FROM_ENGINEERS, FROM_OFFICE } from '../../src/cli/collections.js';
import { vehicleCheck } from '../../src/demo/forms.js';
import { createOfficeClient } from '../../src/officeClient/officeClient.js';
import { signIn } from '../support/clients.js';
import { runCommand } from '../support/command.js';
import { setDesk } from '../support/desk.js';
import {
  aLeaveRequest,
  anAssessment,
  anExpense,
  aNote,
  aVehicle,
} from '../support/records.js';
import { startTestServer } from '../support/server.js';

describe("the office's commands", { concurrency: 2 }, () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.close());

  test('cancel, reissue, reassign and message reach the phones', async t => {
    const { fieldjob, ann, bob } = await setDesk(t, server);
    await fieldjob('cancel', 'T-1001');
    assert.equal((await ann.pull()).tickets[0].status, 'cancelled');
    assert.equal(
      (await fieldjob('reissue', 'T-1001')).stdout,
      'T-1001 is assigned again, for visit 2.\n',
    );
    await fieldjob('reassign', 'T-1001', bob.email);
    await fieldjob('message', 'T-1001', 'Gate code 4417');
    await fieldjob('message', bob.email, 'Ring me');

    const { tickets, messages } = await bob.pull();
    assert.equal(tickets[0].visit, 3);
    assert.deepEqual(messages.map(({ body }) => body).sort(), [
      'Gate code 4417',
      'Ring me',
    ]);
  });

  test('attention lists the most pressing first, until each is dealt with', async t => {
    const { fieldjob, office, ann, ticketId } = await setDesk(t, server);
    await ann.send('expenses', anExpense({ id: 'parking' }));
    await ann.send('leave', aLeaveRequest({ id: 'weekend' }));
    await ann.send(
      'ticketNotes',
      aNote({
        id: 'locked',
        ticketId,
        kind: 'no_access',
        body: 'Gate\u001b[2J\nlocked',
      }),
    );
    await ann.send(
      'submissions',
      anAssessment({ id: "it's unsafe", ticketId, stopReason: 'Smell of gas' }),
    );

    const { stdout } = await fieldjob('attention');
    assert.match(
      stdout,
      /^Job stopped · T-1001 · Ann Ashe.*Smell of gas\n {2}fieldjob handled submissions 'it'\\''s unsafe'\n/s,
    );
    assert.match(
      stdout,
      /No access.*Gate \[2J locked.*Leave to decide.*2 days.*Expense to decide.*£4\.50/s,
    );

    await Promise.all([
      fieldjob('handled', 'submissions', "it's unsafe"),
      fieldjob('handled', 'ticketNotes', 'locked'),
      fieldjob('approve', 'leave', 'weekend'),
      fieldjob('decline', 'expenses', 'parking'),
    ]);
    assert.equal(
      (await fieldjob('attention')).stdout,
      'Nothing needs the office now.\n',
    );
    assert.equal((await office.get('leave', 'weekend')).status, 'approved');
    assert.equal((await office.get('expenses', 'parking')).state, 'rejected');
  });

  test('a failed vehicle check is listed with its fault, and its photo can be saved', async t => {
    const { fieldjob, office, ann } = await setDesk(t, server);
    await office.put('vehicles', [aVehicle({ id: 'van' })]);
    await office.patch('engineers', 'ann', { vehicleIds: ['van'] });
    const { values, ...check } = vehicleCheck(42100);
    const fault = {
      brakes: 'fail',
      'brakes.note': 'Pulls left',
      'brakes.photos': ['disc'],
    };
    await ann.send('submissions', {
      id: 'check',
      vehicleId: 'van',
      ...check,
      values: { ...values, ...fault },
    });
    await ann.upload({
      id: 'disc',
      ownerType: 'vehicle_check',
      ownerId: 'check',
      bytes: 'a worn disc',
    });

    const [{ reason, subject, details }] = JSON.parse(
      (await fieldjob('attention', '--json')).stdout,
    );
    assert.deepEqual(
      [reason, subject, details],
      [
        'failed_check',
        'YD71 KXP',
        'Vehicle check · Brakes and steering: Pulls left',
      ],
    );
    assert.equal((await fieldjob('media', 'disc', '-')).stdout, 'a worn disc');
    await fieldjob('withdraw', 'vehicles', 'van');
    assert.deepEqual(await office.list('vehicles'), []);
  });

  test('accounts are added, signed out, reset and disabled', async t => {
    const { fieldjob, ann } = await setDesk(t, server);
    const email = `tom-${ann.email}`;
    const [, password] = /Password: (\S+)/.exec(
      (await fieldjob('engineer', 'add', email, 'Tom Reid')).stdout,
    );
    const phone = await signIn(server.url, { email, password });
    await fieldjob('engineer', 'sign-out', email);
    assert.equal((await phone.request('GET', '/sync')).status, 401);

    const reset = { email, password: 'a new password' };
    await fieldjob(
      'engineer',
      'reset-password',
      email,
      '--password',
      reset.password,
    );
    await fieldjob('engineer', 'disable', email);
    await assert.rejects(signIn(server.url, reset), /401/);
    await fieldjob('engineer', 'enable', email);
    assert.ok((await signIn(server.url, reset)).token);
  });

  test('a failure is one plain message and exit code 1', async t => {
    const { fieldjob, folder } = await setDesk(t, server);
    const failures = [
      [runCommand(['attention']), /Set FIELDJOB_URL/],
      [fieldjob('attention', '--office-key', 'wrong'), /key/],
      [
        fieldjob('cancel', 'T-9'),
        /None of the tickets has the id or reference "T-9"/,
      ],
      [
        fieldjob('import', 'tickets', `${folder}/none.csv`),
        /there is no such file/,
      ],
      [fieldjob('export', 'leave', '-o', 'leave.XLSX'), /End its name in .csv/],
      [
        fieldjob('export', 'leave', '--from', '13/13/2027'),
        /--from "13\/13\/2027" is not a date/,
      ],
      [
        fieldjob('report', 'T-1001', '-o', `${folder}/none/a.pdf`),
        /Cannot write/,
      ],
    ];
    for (const [running, cause] of failures) {
      const { code, stderr } = await running;
      assert.equal(code, 1);
      assert.match(stderr, /^fieldjob: .*\n$/);
      assert.match(stderr, cause);
    }
  });

  test('a server that has gone is named', async () => {
    const gone = await startTestServer();
    await gone.close();
    const office = createOfficeClient({ url: gone.url, officeKey: 'key' });
    await assert.rejects(
      office.find('tickets', 'T-1'),
      /Cannot reach http:\/\/127.0.0.1.*ECONNREFUSED/,
    );
  });

  test('offer every collection that the API has', () =>
    assert.deepEqual(
      [FROM_OFFICE, FROM_ENGINEERS],
      [Object.keys(OFFICE_SCHEMAS), ENGINEER_COLLECTIONS],
    ));

  test('the key never travels in the clear', () =>
    assert.throws(
      () =>
        createOfficeClient({ url: 'http://jobs.example', officeKey: 'key' }),
      /without TLS/,
    ));
});
