// Expenses and mileage.

async function addExpense({ phone, go, pass, back, close, peek, row }) {
  await go('Expenses', 'Expenses', 'Add expense');
  await pass('Expense form', 'Add expense', 'VAT amount');
  await phone.field('Amount').fill('62.40');
  await go('Expense errors', 'Submit', 'Receipt required');
  await go('Open the camera', 'Take photo');

  await go('Crop', 'Shutter', 'Drag the corners');
  await close('the camera', 'Use photo');
  await go('Choose a category', phone.role('radio', 'Fuel'));
  await phone.field('Merchant').fill('Kirkstall Road Services');
  await peek('Ticket picker', 'Ticket, No ticket', 'Link to a ticket');
  await peek('Delete expense sheet', 'Delete draft', 'Delete this draft?');
  await pass('Submit an expense', 'Submit', 'Expense submitted');
  await go('Submitted expense', row('Kirkstall Road'), 'VAT amount');
  await back('an expense');
  await back('Expenses');
}

async function recordJourney({ phone, go, back, peek }) {
  await go('Mileage', 'Mileage', 'Start journey');
  await go('Start journey', 'Start journey', 'Start recording');
  await go('Recording a journey', 'Start recording', 'Stop journey');
  await go('Saved journey', 'Stop journey', 'Purpose');
  await phone.field('Purpose').fill('Collecting a pump from the stores');
  await peek('Delete journey sheet', 'Delete journey', 'Delete this journey?');
  await back('a journey');
  const submitAll = phone.button(/^Submit (it|all)$/);
  await peek('Submit journeys sheet', submitAll, 'cannot be changed');
  await back('Mileage');
}

async function readJourney({ go, back, row, listTickets, openTicket }) {
  await listTickets();
  await openTicket('Ticket with costs', 'NF-1007');

  await go('Submitted journey', row('Depot to'), 'Start');
  await back('a journey');
  await back('a ticket');
  await back('Tickets');
}

export async function money(tour) {
  await addExpense(tour);
  await recordJourney(tour);
  await readJourney(tour);
}
