import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits';
import { signIn } from '../support/clients.js';
import { onEachServer } from '../support/databases.js';
import { setDesk } from '../support/desk.js';
import { aStep, aTicket, aVehicle, QUICK_RISK } from '../support/records.js';

const HEADER =
  'Ref;Customer;Address;Latitude;Longitude;Start;End;Engineer;Priority';

const row = (
  reference,
  email,
  { start = '06/07/2027 09:00', priority = 'High' } = {},
) =>
  `${reference};Café Zoë;4 Kirkgate, Leeds;53,79;-1,53;${start};06/07/2027 11:00;${email};${priority}`;

const sheet = (...rows) =>
  `\ufeffJobs this week\r\n\r\n${[HEADER, ...rows].join('\r\n')}\r\n`;

onEachServer('import', server => {
  test('a spreadsheet becomes tickets on the phone', async t => {
    const { fieldjob, save, ann } = await setDesk(t, server);
    const file = await save(
      'week.csv',
      sheet(row('W-1', ann.email.toUpperCase())),
    );
    assert.deepEqual(await fieldjob('import', 'tickets', file), {
      code: 0,
      stdout: '1 added, 0 changed, 0 unchanged.\n',
      stderr: '',
    });
    const ticket = (await ann.pull()).tickets.find(({ id }) => id === 'W-1');
    assert.deepEqual(
      [
        ticket.customerName,
        ticket.siteLng,
        ticket.scheduledStart,
        ticket.priority,
      ],
      ['Café Zoë', -1.53, '2027-07-06T08:00:00.000Z', 'high'],
    );
  });

  test('a dry run says what would change, and saves nothing', async t => {
    const { importFile, office, ann } = await setDesk(t, server);
    await importFile('tickets', sheet(row('W-1', ann.email)));
    const before = await office.list('tickets');
    const next = sheet(
      row('W-1', ann.email, { priority: 'low' }),
      row('W-2', ann.email),
    );
    assert.match(
      await importFile('tickets', next, { dryRun: true }),
      /^W-1 would be changed\nW-2 would be added\n/,
    );
    assert.deepEqual(await office.list('tickets'), before);
  });

  test('the same file again undoes nothing and wakes no phone', async t => {
    const { importFile, ann } = await setDesk(t, server);
    const week = sheet(row('W-1', ann.email), row('W-2', ann.email));
    await importFile('tickets', week);
    await ann.send('statusEvents', aStep('W-1', 'travelling'));
    const { nextSince } = await ann.pull();
    const socket = await ann.connect();
    t.after(socket.close);

    assert.equal(
      await importFile('tickets', week),
      'Kept the present status of 1 record: W-1\n0 added, 0 changed, 2 unchanged.',
    );
    socket.send({ type: 'ping' });
    await socket.next('pong');
    assert.deepEqual(socket.all, ['ready', 'pong']);
    assert.deepEqual((await ann.pull(nextSince)).tickets, []);
  });

  test('every bad row is named with its line, column and cause', async t => {
    const { fieldjob, save, office, ann } = await setDesk(t, server);
    const week = sheet(
      row('W-1', ann.email),
      row('W-2', ann.email, { start: '31/02/2027 09:00' }),
      row('W-3', 'nobody@example.com'),
      row('W-1', ann.email),
      row('', ann.email),
      row('W-4', ''),
    );
    const { code, stderr } = await fieldjob(
      'import',
      'tickets',
      await save('week.csv', week),
    );
    assert.equal(code, 1);
    assert.deepEqual(stderr.trim().split('\n'), [
      'fieldjob: Nothing was imported. Mend 5 records and try again:',
      'line 5, column "Start": "31/02/2027 09:00" is not a date and time. Write the day first, as in 06/01/2027 09:00.',
      'line 6, column "Engineer": no engineer has the e-mail "nobody@example.com"',
      'line 7, column "Ref": "W-1" is also on line 4.',
      'line 8, column "Ref": reference is required',
      'line 9, column "Engineer": assignedEngineerId or engineerEmail is required',
    ]);
    assert.equal((await office.list('tickets')).length, 1);
  });

  test('a registration that is only a dash is a bad row, not an empty import', async t => {
    const { importFile } = await setDesk(t, server);
    await assert.rejects(
      importFile('vehicles', 'reg,make\nA1,Ford\n-,Fiat'),
      /line 3, column "reg": "-" is not a registration.$/,
    );
    await assert.rejects(
      importFile('vehicles', '{"registration": "-"}', { name: 'a.json' }),
      /record 1, field "id": id is required/,
    );
  });

  test('a file longer than one PUT is still all or nothing', async t => {
    const { fieldjob, save, office } = await setDesk(t, server);
    const plates = Array.from(
      { length: LIMITS.officePutRecords + 1 },
      (_, index) => `V${index},Ford`,
    );
    const fleet = ['reg,make', ...plates].join('\n');

    const bad = await fieldjob(
      'import',
      'vehicles',
      await save('bad.csv', `${fleet}\n,Fiat`),
    );
    assert.match(
      bad.stderr,
      /line 5003, column "reg": registration is required/,
    );
    assert.deepEqual(await office.list('vehicles'), []);

    const good = await fieldjob(
      'import',
      'vehicles',
      await save('good.csv', fleet),
    );
    assert.equal(good.stdout, '5,001 added, 0 changed, 0 unchanged.\n');
    assert.match(good.stderr, /Saving .* 100%/);
    assert.equal((await office.list('vehicles')).length, plates.length);
  });

  test('engineers and vehicles are found by e-mail and registration', async t => {
    const { importFile, office, ann } = await setDesk(t, server);
    await office.put('vehicles', [aVehicle({ id: 'van' })]);
    assert.match(
      await importFile('vehicles', 'reg,make\nyd71kxp,Fiat'),
      /0 added, 1 changed/,
    );

    const newcomer = { email: `new-${ann.email}`, password: "'=kept as typed" };
    const staff = `Name,E-mail,Password,Vehicles\nAnn,${ann.email},,YD71 KXP\nTom,${newcomer.email},${newcomer.password},`;
    assert.match(await importFile('engineers', staff), /1 added, 1 changed/);
    assert.deepEqual((await office.get('engineers', 'ann')).vehicleIds, [
      'van',
    ]);
    assert.ok((await signIn(server.url, newcomer)).token);
  });

  test('an export imports again unchanged', async t => {
    const awkward = {
      description: '=1+1; "two",\nlines',
      contactPhone: '+44 113 496 0000',
      customerName: '@Łódź',
    };
    const { importFile, exported, office } = await setDesk(t, server, awkward);
    await office.put('vehicles', [aVehicle()]);
    const again = async (collection, format) =>
      assert.match(
        await importFile(collection, await exported(collection, { format }), {
          name: `out.${format}`,
        }),
        /^0 added, 0 changed, [1-9] unchanged/,
        `${collection} as ${format}`,
      );
    for (const collection of ['tickets', 'engineers', 'vehicles']) {
      await again(collection, 'csv');
      await again(collection, 'json');
    }
    await again('templates', 'json');
  });

  test('JSON is checked record by record', async t => {
    const { importFile } = await setDesk(t, server);
    const asJson = (collection, value) =>
      importFile(collection, JSON.stringify(value), { name: 'a.json' });
    assert.match(
      await asJson('templates', { ...QUICK_RISK, id: 'another' }),
      /^1 added/,
    );
    await assert.rejects(
      asJson('tickets', [
        aTicket({ assignedEngineerId: 'ann' }),
        aTicket({ siteLat: 91 }),
      ]),
      /record 2, field "siteLat": siteLat must be 90 or less/,
    );
    await assert.rejects(asJson('tickets', [null]), /record 1 is not one/);
    await assert.rejects(
      importFile('tickets', '[{', { name: 'a.json' }),
      /not valid JSON/,
    );
  });

  test('another encoding is refused until it is named', async t => {
    const { importFile, office } = await setDesk(t, server);
    const bytes = Buffer.from('reg,make\nA1,Citro\xebn\x92s', 'latin1');
    await assert.rejects(
      importFile('vehicles', bytes),
      /--encoding windows-1252/,
    );
    await importFile('vehicles', bytes, { encoding: 'windows-1252' });
    assert.equal((await office.get('vehicles', 'A1')).make, 'Citroën’s');
  });

  test('an article and a document come from their own files', async t => {
    const { importFile, ann } = await setDesk(t, server);
    await importFile('articles', '# Bleeding a radiator\n\nOpen the vent.', {
      name: 'bleed.md',
      category: 'Heating',
    });
    await assert.rejects(
      importFile('articles', 'id,title'),
      /or one as Markdown/,
    );
    const policy = { name: 'Gas safety.pdf' };
    assert.match(
      await importFile('documents', 'first', { ...policy, folder: 'Policies' }),
      /^1 added/,
    );
    assert.match(await importFile('documents', 'first', policy), /1 unchanged/);
    assert.match(await importFile('documents', 'second', policy), /1 changed/);

    const {
      articles: [article],
      documents: [document],
    } = await ann.pull();
    assert.deepEqual(
      [article.title, article.category, article.bodyMarkdown],
      ['Bleeding a radiator', 'Heating', 'Open the vent.'],
    );
    assert.deepEqual(
      [document.title, document.folder, document.mime],
      ['Gas safety', 'Policies', 'application/pdf'],
    );
    assert.equal(
      String((await ann.request('GET', document.storagePath)).body),
      'second',
    );
  });
});
