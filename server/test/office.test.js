import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachServer } from './support/databases.js';
import {
  anEngineer,
  anExpense,
  aTicket,
  aVehicle,
  QUICK_RISK,
} from './support/records.js';
import { idsOf, setScene, stepsTo } from './support/scene.js';
import { createCompany } from './support/server.js';

const errorOf = async reply => {
  const { status, body } = await reply;
  return { status, ...body.error };
};

onEachServer('office API', server => {
  test("fills in a new ticket, finds its engineer by e-mail and keeps only the schema's fields", async () => {
    const { id, office, bob } = await setScene(server);
    const sent = aTicket({
      id: 'JOB 7/b',
      engineerEmail: bob.email.toUpperCase(),
      scheduledStart: '2027-06-01T09:00:00+01:00',
      scheduledEnd: '2027-06-01T11:00+01:00',
      contactPhone: null,
      companyId: 'another',
      visit: 9,
      secret: 'x',
    });
    await office.put('tickets', [sent]);
    const { updatedAt, ...stored } = await office.get('tickets', sent.id);
    const { engineerEmail, contactPhone, secret, ...kept } = sent;
    assert.deepEqual(stored, {
      ...kept,
      companyId: id,
      assignedEngineerId: 'bob',
      status: 'assigned',
      visit: 1,
      scheduledStart: '2027-06-01T08:00:00.000Z',
      scheduledEnd: '2027-06-01T10:00:00.000Z',
      requiredTemplateIds: ['sign-off'],
      officeChanges: [],
      siteHistory: [],
    });
  });

  test('a PUT is all or none, and names every bad record and field', async () => {
    const { office, ticketId } = await setScene(server);
    const faults = [
      { id: 'good' },
      { priority: 'asap', siteLat: 91 },
      { assignedEngineerId: 'nobody' },
      { engineerEmail: 'nobody@example.com' },
      { requiredTemplateIds: ['missing'] },
      { scheduledEnd: '2020-01-01T00:00:00Z' },
      { scheduledStart: '2027-02-30T09:00:00Z' },
      { id: 'good' },
      { reference: undefined },
    ];
    const tickets = faults.map(fields =>
      aTicket({ assignedEngineerId: 'ann', ...fields }),
    );
    const { status, message, fields } = await errorOf(
      office.request('PUT', '/office/tickets', tickets),
    );
    assert.equal(status, 422);
    assert.match(
      message,
      /Record 1: siteLat must be 90 or less; .* and 6 more/,
    );
    assert.deepEqual(
      fields.map(({ index, field }) => `${index} ${field}`),
      [
        '1 siteLat',
        '1 priority',
        '2 assignedEngineerId',
        '3 engineerEmail',
        '4 requiredTemplateIds',
        '5 scheduledEnd',
        '6 scheduledStart',
        '7 id',
        '8 reference',
      ],
    );
    assert.deepEqual(idsOf(await office.list('tickets')), [ticketId]);
  });

  test('says what was added, changed and unchanged, and a dry run only says', async () => {
    const { office } = await createCompany(server);
    await office.put('vehicles', [
      aVehicle({ id: 'same' }),
      aVehicle({ id: 'edited' }),
    ]);
    const before = await office.list('vehicles');
    const vehicles = [
      aVehicle({ id: 'same' }),
      aVehicle({ id: 'edited', model: 'Custom' }),
      aVehicle({ id: 'new' }),
    ];
    const rehearsal = (
      await office.request('PUT', '/office/vehicles?dryRun=true', vehicles)
    ).body;
    await office.request('PUT', '/office/engineers?dryRun=true', [
      anEngineer(),
    ]);
    assert.deepEqual(
      [await office.list('vehicles'), await office.list('engineers')],
      [before, []],
    );

    const reply = await office.put('vehicles', vehicles);
    assert.deepEqual(
      reply.results.map(result => result.outcome),
      ['unchanged', 'changed', 'added'],
    );
    assert.deepEqual(rehearsal, { ...reply, dryRun: true });
    assert.deepEqual(await office.get('vehicles', 'same'), before[0]);
  });

  test('what the office reads it can put back unchanged', async () => {
    const { office, ann, ticketId } = await setScene(server);
    await office.put('documents', [{ id: 'd', title: 'Handbook' }]);
    await office.request('PUT', '/office/documents/d/file', 'text');
    await office.put('messages', [{ id: 'm', ticketId, body: 'Hello' }]);
    await ann.send('messages', { id: 'r', ticketId, body: 'Hello yourself' });
    await ann.request('POST', '/push/register', { token: 'phone-1' });
    await ann.push(stepsTo(ticketId, 'completed'));
    for (const collection of [
      'engineers',
      'tickets',
      'templates',
      'documents',
      'messages',
    ]) {
      const records = await office.list(collection);
      assert.equal(
        (await office.put(collection, records)).unchanged,
        records.length,
        collection,
      );
    }
    assert.deepEqual((await office.get('engineers', 'ann')).pushTokens, [
      'phone-1',
    ]);
  });

  test('putting again keeps a started ticket, a disabled engineer and a higher odometer', async () => {
    const { office, ann, bob, ticket } = await setScene(server);
    await ann.push(stepsTo(ticket.id, 'on_site'));
    await office.patch('engineers', 'bob', { disabled: true });
    await office.put('vehicles', [aVehicle({ id: 'van' })]);
    const replies = [
      await office.put('tickets', [
        { ...ticket, assignedEngineerId: 'bob', priority: 'high' },
      ]),
      await office.put('engineers', [
        { id: 'bob', email: bob.email, displayName: 'Bob Birch' },
      ]),
      await office.put('vehicles', [
        aVehicle({ id: 'van', lastOdometer: 100 }),
      ]),
    ];
    assert.deepEqual(
      replies.map(({ results: [{ outcome, kept }] }) => `${outcome} ${kept}`),
      [
        'changed status,assignedEngineerId',
        'unchanged disabled',
        'unchanged lastOdometer',
      ],
    );
    const { status, assignedEngineerId, priority } = await office.get(
      'tickets',
      ticket.id,
    );
    assert.deepEqual(
      [status, assignedEngineerId, priority],
      ['on_site', 'ann', 'high'],
    );
    assert.equal(
      (await office.patch('vehicles', 'van', { lastOdometer: 100 }))
        .lastOdometer,
      100,
    );
    assert.equal(
      (await office.patch('engineers', 'bob', { disabled: false })).disabled,
      false,
    );
  });

  test('a sign-off template gains a name and a signature, and an edit is a new version', async () => {
    const { office } = await createCompany(server);
    const template = {
      id: 't',
      name: 'Handover',
      kind: 'sign_off',
      version: 7,
      fields: [],
    };
    await office.put('templates', [template]);
    assert.equal((await office.put('templates', [template])).unchanged, 1);
    const { version, fields } = await office.patch('templates', 't', {
      name: 'Hand-over',
    });
    assert.deepEqual(
      [version, fields.map(field => field.type)],
      [2, ['text', 'signature']],
    );
    assert.equal(
      (await office.get('templateVersions', 't@1')).name,
      'Handover',
    );
  });

  test('a faulty template is refused with the field named', async () => {
    const { office } = await setScene(server);
    const field = { key: 'gas', label: 'Gas', type: 'boolean' };
    for (const [fields, cause] of [
      [{ fields: [field, field] }, /"gas" appears more than once/],
      [
        { fields: [{ ...field, showIf: { key: 'gas', is: true } }] },
        /"gas" is part of a showIf loop/,
      ],
      [
        { fields: [{ ...field, type: 'single' }] },
        /"gas" is a choice with no options/,
      ],
      [
        { fields: [{ ...field, type: 'slider' }] },
        /fields\[0\]\.type must be one of/,
      ],
      [{ fields: [], kind: 'general' }, /kind must stay risk_assessment/],
    ]) {
      const { message } = await errorOf(
        office.request('PUT', '/office/templates', [
          { ...QUICK_RISK, ...fields },
        ]),
      );
      assert.match(message, cause);
    }
  });

  test("the office cannot put, edit or delete an engineer's evidence, nor patch an unknown field", async () => {
    const { office, ann, ticketId } = await setScene(server);
    await ann.send('expenses', anExpense({ id: 'e' }));
    await ann.send('messages', { id: 'r', ticketId, body: 'On my way' });
    for (const call of [
      ['PUT', '/office/expenses', [anExpense()]],
      ['PUT', '/office/messages', [{ id: 'r', ticketId, body: 'Reworded' }]],
      ['PATCH', '/office/expenses/e', { amountPence: 1 }],
      ['PATCH', `/office/tickets/${ticketId}`, { priorty: 'high' }],
      ['PATCH', `/office/tickets/${ticketId}`, { id: 'renamed' }],
      ['DELETE', '/office/expenses/e'],
      ['DELETE', `/office/tickets/${ticketId}`],
    ]) {
      assert.equal((await office.request(...call)).status, 422, call.join(' '));
    }
    assert.equal((await office.get('expenses', 'e')).amountPence, 450);
  });

  test('lists filter by ticket and engineer; ids are per company', async () => {
    const { office, ann, bob, ticketId } = await setScene(server);
    const other = await setScene(server, { id: ticketId, reference: 'OTHER' });
    await ann.send('expenses', anExpense({ id: 'linked', ticketId }));
    await bob.send('expenses', anExpense({ id: 'bobs' }));
    assert.deepEqual(idsOf(await office.list('expenses', { ticketId })), [
      'linked',
    ]);
    assert.deepEqual(
      idsOf(await office.list('expenses', { engineerId: 'bob' })),
      ['bobs'],
    );
    assert.deepEqual(await other.office.list('expenses'), []);
    assert.equal((await office.get('tickets', ticketId)).reference, 'T-1001');
    for (const path of ['/office/sites', '/office/tickets/missing']) {
      assert.equal((await errorOf(office.request('GET', path))).status, 404);
    }
  });
});
