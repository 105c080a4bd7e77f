import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { setUp } from './support/index.js';

/** Another host, which counts whoever connects. */
const startTracker = async t => {
  const tracker = { connections: 0 };
  const server = createServer(socket => {
    tracker.connections += 1;
    socket.destroy();
  }).listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  return Object.assign(tracker, {
    url: `http://127.0.0.1:${server.address().port}/p.png`,
  });
};

test('a document opens offline once viewed, and is fetched again when it changes', async t => {
  const { office, openPhone } = await setUp(t);
  const tracker = await startTracker(t);
  const page = words =>
    `<h1>${words}</h1><script>document.body.append('Script ran')</script><img src="${tracker.url}">`;
  const upload = html =>
    office.request('PUT', '/office/documents/rules/file', html, {
      'content-type': 'text/html',
    });
  await office.put('documents', [
    { id: 'rules', title: 'Site rules', folder: 'Safety', mime: 'text/html' },
    {
      id: 'ladders',
      title: 'Ladder guide',
      folder: 'Safety',
      mime: 'application/pdf',
    },
  ]);
  await upload(page('Wear boots'));
  const phone = await openPhone();
  const viewer = phone.page.frameLocator('iframe[title="Site rules"]');
  const openFolder = async () => {
    await phone.tap('Documents');
    await phone.text('Safety').tap();
  };

  await openFolder();
  await phone.text('Site rules').tap();
  await viewer.getByText('Wear boots').waitFor();
  assert.equal(await viewer.getByText('Script ran').count(), 0);
  await upload(page('Wear a hard hat'));
  await viewer.getByText('Wear a hard hat').waitFor();

  await phone.goOffline();
  await phone.reload();
  await openFolder();
  await phone.see('Available offline');
  await phone.text('Site rules').tap();
  await viewer.getByText('Wear a hard hat').waitFor();
  await phone.tap('Back');
  await phone.text('Ladder guide').tap();
  await phone.see('Not downloaded yet');
  await phone.goOnline();
  await phone.see('No file yet');

  assert.equal(tracker.connections, 0);
  // The browser may list the picture that it blocked.
  assert.ok(phone.foreignRequests.splice(0).every(url => url === tracker.url));
});

test('a file that cannot be shown is offered to another app', async t => {
  const { office, openPhone } = await setUp(t);
  await office.put('documents', [{ id: 'plans', title: 'plans.zip' }]);
  await office.request('PUT', '/office/documents/plans/file', 'PK', {
    'content-type': 'application/zip',
  });
  const phone = await openPhone();
  await phone.tap('Documents');
  await phone.tap('Other documents');
  await phone.text('plans.zip').tap();

  const download = phone.page.waitForEvent('download');
  await phone.tap('Open in another app');
  assert.equal((await download).suggestedFilename(), 'plans.zip');
});

test('articles are searched and read offline, and can neither run script nor call out', async t => {
  const { office, openPhone } = await setUp(t);
  const bodyMarkdown = [
    '# Resetting a boiler',
    'Hold **Reset** (c) for 5 s, then quote <serial number>. [Run](javascript:alert(1)) [App](intent://x)',
    '- Before\n  1. Isolate\n  2. Drain',
    '![Wiring](https://tracker.example/wiring.png)',
    '<script>document.title = "ran"</script>',
    '<ul><li>Check the <b>flue</b></li></ul>',
    '| Code | Meaning |\n| --- | --- |\n| F22 | Low pressure |',
  ].join('\n\n');
  await office.put('articles', [
    {
      id: 'boiler',
      title: 'Resetting a boiler',
      category: 'Heating',
      bodyMarkdown,
    },
    {
      id: 'rcd',
      title: 'Testing an RCD',
      category: 'Electrical',
      bodyMarkdown: 'Press T.',
    },
  ]);
  const phone = await openPhone();
  await phone.tap('Knowledge base');
  await phone.see('Testing an RCD');
  await phone.goOffline();

  await phone.role('tab', /Electrical/).tap();
  await phone.seeNo('Resetting a boiler');
  await phone.role('tab', /All/).tap();
  for (const query of ['f22 PRESSURE', 'boilr']) {
    await phone.role('searchbox', 'Search articles').fill(query);
    await phone.seeNo('Testing an RCD');
    await phone.see('Resetting a boiler');
  }

  await phone.text('Resetting a boiler').tap();
  for (const words of [
    '(c)',
    '<serial number>',
    '2.',
    'Open on tracker.example',
    'flue',
    'Low pressure',
  ]) {
    await phone.see(words);
  }
  assert.equal(await phone.page.getByRole('link').count(), 0);
  assert.equal(await phone.text('document.title').count(), 0);
  assert.notEqual(await phone.page.title(), 'ran');
});
