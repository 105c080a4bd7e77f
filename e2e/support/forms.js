// Steps for filling in forms, on a phone that has the form open.
import { STARTER_ASSESSMENT } from '#domain/forms/starterAssessment';

export const ROUTINE_ANSWERS = {
  rightPlace: 'Yes',
  trainedAndFit: 'Yes',
  equipmentSound: 'Yes',
  permitsHeld: 'Yes',
  safeAccess: 'Yes',
  mayDisturbOldFabric: 'No',
  hazardsPresent: 'No',
  safeToProceed: 'Yes',
};

export const questionOf = key =>
  STARTER_ASSESSMENT.fields.find(field => field.key === key).label;

export const choice = (phone, question, word) =>
  phone
    .role('radiogroup', question)
    .getByRole('radio', { name: word, exact: true });

export const choose = (phone, question, word) =>
  choice(phone, question, word).tap();

/** Answers the starter assessment's questions, by key. */
export async function answer(phone, answers) {
  for (const [key, word] of Object.entries(answers)) {
    await choose(phone, questionOf(key), word);
  }
}

/** Opens a form from the ticket's list of forms. */
export const openForm = (phone, name, state = 'Not started') =>
  phone.page
    .getByRole('button', { name: `${name}, ${state}` })
    .last()
    .tap();

export async function signAndSubmitAssessment(phone) {
  await sign(phone, 'Your signature');
  await phone.tap('Review');
  await phone.tap('Submit');
  await phone.button('Submit').waitFor({ state: 'detached' });
}

/** Answers the starter assessment for a routine job, with any `changes`. */
export const answerRoutinely = (phone, changes) =>
  answer(phone, { ...ROUTINE_ANSWERS, ...changes });

export async function passAssessment(phone) {
  await answerRoutinely(phone);
  await signAndSubmitAssessment(phone);
}

/** Fills in the open hazard sheet. `before` and `after` name cells, as "Likely, Major". */
export async function scoreHazard(
  phone,
  { before, controls = [], ownControl, after },
) {
  const cell = name =>
    phone.page.getByRole('radio', { name: new RegExp(`^${name}:`) });
  await cell(before).tap();
  for (const control of controls) await phone.role('checkbox', control).tap();
  if (ownControl) await phone.field('Your own control').fill(ownControl);
  await phone.tap('Next');
  await cell(after).tap();
}

export async function submitSignOff(phone, customerName = 'Pat Lee') {
  await phone.field('Customer name').fill(customerName);
  await sign(phone, 'Customer signature');
  await phone.tap('Submit');
  await phone.button('Submit').waitFor({ state: 'detached' });
}

/** Draws on the signature pad of that name. */
export async function sign({ page, role }, label) {
  const pad = role('img', label);
  await pad.getByTestId('pen').waitFor();
  await pad.tap({ trial: true });
  const { x, y, width, height } = await pad.boundingBox();
  const at = (across, down) => [x + width * across, y + height * down];
  await page.mouse.move(...at(0.15, 0.7));
  await page.mouse.down();
  await page.mouse.move(...at(0.4, 0.3), { steps: 3 });
  await page.mouse.move(...at(0.5, 0.7), { steps: 3 });
  await page.mouse.move(...at(0.85, 0.4), { steps: 3 });
  await page.mouse.up();
}
