import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answer } from './support/forms.js';
import { eventually, setUp, SITE } from './support/index.js';
import { manage, openTicket } from './support/tickets.js';

// Runs in the page, and notes each line that is added to the app's live region.
function listen() {
  const { attachShadow } = Element.prototype;
  const note = ({ target, addedNodes }) => {
    if (target.ariaLive)
      window.said.push(...[...addedNodes].map(line => line.textContent));
  };
  window.said = [];
  Element.prototype.attachShadow = function (options) {
    const shadow = attachShadow.call(this, options);
    new MutationObserver(changes => changes.forEach(note)).observe(shadow, {
      subtree: true,
      childList: true,
    });
    return shadow;
  };
}

test('each change of status and each error is announced, once', async t => {
  const { office, addTicket, openPhone } = await setUp(t);
  const ticket = await addTicket({ requiredTemplateIds: ['risk-assessment'] });
  const phone = await openPhone({
    // Too far for the offer to arrive, and too near to be asked why.
    position: { ...SITE, lat: SITE.lat - 0.002 },
    prepare: ({ context }) => context.addInitScript(listen),
  });
  const expected = [];
  /** This, and nothing else, has been said since the last. */
  const hear = words => {
    expected.push(words);
    return eventually(async () =>
      assert.equal(
        await phone.page.evaluate(() => window.said.join(' ')),
        expected.join(' '),
      ),
    );
  };

  await openTicket(phone, ticket);
  await phone.tap('Start travel');
  await hear('Travel started.');
  await phone.tap('Undo');
  await hear('Undone: Travel started.');
  await manage(phone, "Can't finish: no access");
  await phone.tap('Put on hold');
  await hear('Reason: Give a reason.');
  await phone.role('radio', 'Nobody on site').tap();
  await phone.tap('Put on hold');
  await hear('On hold: no access. Saved for the office.');
  await phone.tap('Resume');
  await hear('Job resumed.');
  await office.patch('tickets', ticket.id, { priority: 'urgent' });
  await hear('Ticket T-1001 changed.');

  await phone.tap('Already here');
  await hear('Arrived.');
  await phone.tap('Start work');
  await hear('Complete risk assessment first.');
  await phone.tap('Review');
  await hear('This is required. 9 answers need attention.');
  await phone.goOffline();
  await hear('Offline. You can keep working.');
  await phone.goOnline();
  await hear('In touch with the office again.');
  await answer(phone, { safeAccess: 'No' });
  await hear(
    'This answer stops the job. You can review and submit now, without answering the rest.',
  );
  await phone.tap('Review');
  await hear('Stop: not safe to work.');
});

test('the focus goes to the title of a new screen or sheet, and back to what opened it', async t => {
  const { openPhone } = await setUp(t);
  const phone = await openPhone({ isMobile: false });
  const hasFocus = locator =>
    locator.and(phone.page.locator(':focus')).waitFor();

  await hasFocus(phone.role('heading', 'Today').first());
  await phone.button('Settings').press('Enter');
  await hasFocus(phone.role('heading', 'Settings'));
  await phone.button('Sign out').press('Enter');
  await hasFocus(phone.role('heading', 'Sign out?'));
  await phone.page.keyboard.press('Tab');
  await hasFocus(phone.button('Close'));
  await phone.page.keyboard.press('Escape');
  await hasFocus(phone.button('Sign out'));
  await phone.button('Back').press('Enter');
  await hasFocus(phone.button('Settings'));
});
