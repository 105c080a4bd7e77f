import assert from 'node:assert/strict';

// Runs in the page.
const isShown = words => document.body.innerText.includes(words);

/** The default `visit`. A benchmark needs `shows` to be new, so this insists on it too. */
async function tapAndWait(name, control, shows) {
  const page = control.page();
  await control.waitFor();
  assert.ok(
    !shows || !(await page.evaluate(isShown, shows)),
    `${name}: "${shows}" shows before the tap`,
  );
  await control.tap();
  if (shows) await page.waitForFunction(isShown, shows);
}

/** The moves that a leg is written in. A `control` is a locator, or a button's name. */
export function createGuide(phone, { visit = tapAndWait, look = () => {} }) {
  // A sheet comes after its screen in the page, so the last match is the one on top.
  const button = name => phone.button(name).last();
  const row = words =>
    phone.page.getByRole('button').filter({ hasText: words }).last();

  /** Taps through a sight that another stop has too, without a look. */
  const pass = (name, control, shows) =>
    visit(name, typeof control === 'string' ? button(control) : control, shows);

  const go = async (name, control, shows) => {
    await pass(name, control, shows);
    if (shows) await look(name);
  };

  const see = async (name, words) => {
    await phone.see(words);
    await look(name);
  };

  const back = from => go(`Back from ${from}`, 'Back');

  const close = async (sheet, control = 'Close') => {
    await go(`Close ${sheet}`, control);
    await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  };

  /** Opens a sheet, and closes it unanswered. */
  const peek = async (sheet, control, shows) => {
    await go(sheet, control, shows);
    await close(sheet);
  };

  /** Goes from Today to the list of all tickets. */
  const listTickets = async () => {
    await go('Tickets', 'Find a ticket', 'All');
    await go('All tickets', phone.role('tab', /^All/));
  };

  /** Opens a ticket from that list, by a search, so that any number of others can be there. */
  const openTicket = async (name, reference) => {
    await phone.role('searchbox', 'Search tickets').fill(reference);
    await pass(name, row(reference), 'Manage');
    await phone.see('Timeline');
  };

  return { go, pass, see, back, close, peek, row, listTickets, openTicket };
}
