export const openTicket = (phone, ticket) =>
  phone.text(ticket.reference).first().tap();

export const cardOf = (phone, ticket) =>
  phone.page.getByRole('button', { name: ticket.reference });

/** The references on the cards that show, from the top down. */
export async function listedReferences({ page }) {
  const cards = await page
    .getByRole('button', { name: /T-\d+/ })
    .evaluateAll(all =>
      all.map(card => [card.getBoundingClientRect().top, card.textContent]),
    );
  return cards
    .sort(([a], [b]) => a - b)
    .map(([, words]) => words.match(/T-\d+/)[0]);
}

export async function manage(phone, choice) {
  await phone.tap('Manage');
  await phone.page.getByRole('dialog').getByText(choice, { exact: true }).tap();
}
