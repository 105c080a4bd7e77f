// One job from Start travel to Complete, with its assessment and sign-off.
import { choice, questionOf, ROUTINE_ANSWERS, sign } from '../forms.js';

async function travel({ phone, go, see, back, peek, row, openTicket }) {
  await openTicket('Urgent ticket', 'NF-1014');
  await see('Urgent ticket', 'Site history');
  await peek('ETA sheet', 'Send ETA', 'When will you be there?');
  await go('Start travel', 'Start travel');
  await go('Undo', 'Undo');
  await go('Travelling', 'Start travel', 'Arrive on site');
  await go('Recording the drive', 'Record', 'Stops when you arrive');
  await back('a ticket');
  await openTicket('Paused ticket', 'NF-1009');
  await peek('Switch sheet', 'Resume', 'Another job is under way');
  await back('a ticket');
  await openTicket('Travelling', 'NF-1014');
  await go('Arrive', 'Arrive on site');
  await see('Arrived far away', 'Give a reason');
  await go('Far arrival sheet', 'Give a reason', 'Why so far');
  await go('Explain the distance', row('I had to park'));
  await phone.seeNo('Give a reason');
}

async function scoreHazard({ phone, go, pass, close, peek }) {
  const cell = name => phone.role('radio', new RegExp(`^${name}:`));
  await peek('Name a hazard', 'Something else', 'Name the hazard');
  await go('Risk matrix', 'Dust', 'How bad is the risk');
  await go('Hazard controls', cell('Likely, Serious'), 'Your own control');
  await go('Tick a control', phone.role('checkbox', 'Damp down'));
  await pass('Risk left', 'Next', 'What risk is left');
  await go('Hazard errors', 'Done', '"Dust"');
  await close('a scored hazard', cell('Unlikely, Minor'));
}

async function assess(tour) {
  const { phone, go, pass, peek } = tour;
  const answer = (name, key, word, shows) =>
    go(name, choice(phone, questionOf(key), word), shows);

  await pass('Assessment', 'Start work', '0 of 9 done');
  await go('Assessment errors', 'Review', 'need attention');
  await peek('Stop sheet', 'Stop the job', 'Make safe and withdraw');
  await answer('Stopping answer', 'safeAccess', 'No', 'stops the job');
  await pass('Review of a stop', 'Review', 'Stop: not safe to work');
  await go('Stopped ticket', 'Submit', 'Job stopped');

  await pass('Reassessment', 'Reassess', '0 of 9 done');
  const answers = { ...ROUTINE_ANSWERS, hazardsPresent: 'Yes' };
  for (const [key, word] of Object.entries(answers))
    await answer('Answer a question', key, word);
  await scoreHazard(tour);
  await go('Tick a person', phone.role('checkbox', 'Me'));
  await sign(phone, 'Your signature');
  await tour.see('Finished assessment', '11 of 11 done');
  await go('Review of a go', 'Review', 'Go: safe to work');
  await pass('Submit an assessment', 'Submit', 'Risk assessment submitted');
}

async function signOff({ phone, go, pass, see, close, peek, row }) {
  await pass('Working', 'Start work', 'Work started');
  await pass('Sign-off', row('Not started'), 'Customer signature');
  await peek('Video camera', 'Record video', '00:00 / 01:00');
  await go('Open the camera', 'Take photo');
  await go('Photo review', 'Shutter', 'Check the photo');
  await close('the camera', 'Use photo');
  await peek('Remove sheet', 'Remove photo 1', 'Remove this photo?');
  await peek('Delete draft sheet', 'Delete draft', 'will be deleted');
  await phone.field('Customer name').fill('Małgorzata Wójcik');
  await go('Sign-off errors', 'Submit', '1 answer needs attention');
  await sign(phone, 'Customer signature');
  await pass('Submit a sign-off', 'Submit', 'Sign-off submitted');
  await go('Open the other forms', 'Add a form');
  await see('Forms sheet', 'Add a form');
  await close('Forms sheet');
  await pass('Job completed', 'Complete', 'Job completed');
}

export async function job(tour) {
  await tour.listTickets();
  await travel(tour);
  await assess(tour);
  await signOff(tour);
  await tour.back('a ticket');
  await tour.back('Tickets');
}
