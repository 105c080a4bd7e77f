// Today, the list of tickets, and all that can be done with a ticket short of working on it.

async function browseList({ phone, go, pass, see }) {
  await go('Sort sheet', 'Sort', 'Distance from here');
  await pass('Sorted', phone.role('radio', 'Priority'), 'Most urgent first');
  await phone.role('searchbox', 'Search tickets').fill('xylophone');
  await see('No match', 'No tickets match');
  await go('Clear search', 'Clear search');
}

async function manageTicket({ phone, go, pass, back, close, row, openTicket }) {
  await openTicket('Assigned ticket', 'NF-1015');
  await go('Manage sheet', 'Manage', 'Add a work note');
  await pass('Decline sheet', row('Decline'), 'Decline this job');
  await go('Decline errors', 'Decline job', 'Give a reason');
  await close('Decline sheet');
  await go('Manage sheet', 'Manage', 'Add a work note');
  await go('Hold sheet', row('no access'), 'Nobody on site');
  await go('Choose a reason', phone.role('radio', 'Nobody on site'));
  await go('Ticket on hold', 'Put on hold', 'On hold: no access');
  await go('Resume', 'Resume');
  await back('a ticket');
}

async function readFinishedJob({
  go,
  pass,
  see,
  back,
  close,
  peek,
  row,
  openTicket,
}) {
  await openTicket('Completed ticket', 'NF-1003');
  await see('Completed ticket', 'Time on site');
  await pass('Submitted assessment', row('Risk assessment'), 'Submitted by');
  await back('a submitted form');
  await go('Submitted sign-off', row('Sign-off'), 'Submitted by');
  await peek('Photo viewer', 'Photo 1 of 1', 'Photo 1 of 1');
  await back('a submitted form');
  await pass('Step sheet', 'Correct a step', 'Which step was wrong?');
  await go('Correction sheet', row('Arrived'), 'What really happened?');
  await close('Correction sheet');
  await back('a ticket');
}

async function hearFromOffice({ office, go, see, back, openTicket }) {
  await openTicket('Assigned ticket', 'NF-1010');
  await office.patch('tickets', 'NF-1010', {
    priority: 'high',
    accessNotes: 'The pool is closed, so ring the bell at the delivery door.',
  });
  await see('Changed ticket', 'What the office changed');
  await go('Read the changes', 'Got it');
  await office.patch('tickets', 'NF-1010', { status: 'cancelled' });
  await see('Cancelled ticket', 'Ticket changed by office');
  await go('Dismiss a notice', 'Dismiss');
  await back('a ticket');
}

export async function tickets(tour) {
  await tour.see('Today', 'Hartwell & Daughters Bakery');
  await tour.go('Menu sheet', 'Menu');
  await tour.see('Menu sheet', 'Knowledge base');
  await tour.close('Menu sheet');
  await tour.listTickets();
  await browseList(tour);
  await manageTicket(tour);
  await readFinishedJob(tour);
  await hearFromOffice(tour);
  await tour.back('Tickets');
}
