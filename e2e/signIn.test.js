import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEB_ROOT } from '../server/src/cli/serve.js';
import { setCompanyStatus } from '../server/src/companies.js';
import { startTestServer } from '../server/test/support/server.js';
import { anEngineer, setUp } from './support/index.js';

const TODAY = 'No tickets assigned';

test('acceptance check 1: a suspended company is told so and stays on Sign-in', async t => {
  const { server, company, engineer, openPhone } = await setUp(t);
  await setCompanyStatus(server.store, company.id, 'suspended');
  const phone = await openPhone({ as: null });

  await phone.enterDetails(engineer);
  await phone.see("Your company's account is not active");

  await phone.reload();
  await phone.button('Sign in').waitFor();
});

test('empty fields and a wrong password are explained, and can be mended', async t => {
  const { engineer, openPhone } = await setUp(t);
  const phone = await openPhone({ as: null });

  await phone.tap('Sign in');
  await phone.see('Enter your work e-mail');
  await phone.see('Enter your password');

  await phone.enterDetails({ ...engineer, password: 'not my password' });
  await phone.see('Wrong e-mail or password');
  assert.equal(await phone.field('Work e-mail').inputValue(), engineer.email);

  await phone.field('Password').fill(engineer.password);
  await phone.seeNo('Wrong e-mail or password');
  await phone.field('Password').press('Enter');
  await phone.see(TODAY);
});

test('an unreachable server is explained, and what was typed works later', async t => {
  const { engineer, openPhone } = await setUp(t);
  const phone = await openPhone({ as: null });
  await phone.goOffline();

  await phone.enterDetails(engineer);
  await phone.see("Can't reach the server");

  await phone.goOnline();
  await phone.tap('Sign in');
  await phone.see(TODAY);
});

test('a saved session opens after a reload with no connection', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone();
  await phone.see(TODAY);

  await phone.goOffline();
  await phone.reload();
  await phone.see(TODAY);
});

test('an ended session returns to Sign-in with the reason and the e-mail', async t => {
  const { office, engineer, openPhone } = await setUp(t);
  const phone = await openPhone();

  await office.request('DELETE', `/office/engineers/${engineer.id}/sessions`);

  await phone.see('Your session has ended');
  assert.equal(await phone.field('Work e-mail').inputValue(), engineer.email);
});

test('a demo server offers to sign in with one tap', async t => {
  const demo = anEngineer();
  const server = await startTestServer({ webRoot: WEB_ROOT, demo });
  const { office, openPhone } = await setUp(t, { server });
  t.after(server.close);
  await office.put('engineers', [demo]);
  const phone = await openPhone({ as: null });

  await phone.tap('Try the demo');
  await phone.see(TODAY);
});

test('a second tab takes over from the first only when asked', async t => {
  const { server, openPhone } = await setUp(t);
  const phone = await openPhone();
  const secondTab = await phone.context.newPage();
  await secondTab.goto(server.url);

  await secondTab.getByRole('button', { name: 'Use it here' }).tap();

  await secondTab.getByText(TODAY).waitFor();
  await phone.see('Field Job is open in another tab');
});
