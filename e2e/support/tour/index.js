// A walk through every screen and sheet, as the demo company's engineer.
import { addTodaysJobs, seedCompany } from '../../../server/src/demo/seed.js';
import { createOfficeClient } from '../../../server/src/officeClient/officeClient.js';
import { account } from './account.js';
import { createGuide } from './guide.js';
import { job } from './job.js';
import { library } from './library.js';
import { money } from './money.js';
import { tickets } from './tickets.js';
import { time } from './time.js';

export { SAM as TOURIST } from '../../../server/src/demo/people.js';

/** Each starts and ends on Today, and can be walked alone, once for each seeding. */
export const LEGS = { tickets, job, money, time, library, account };

/** Fills a scene's company, which must have no tickets yet. A server can hold only one such company. */
export async function seedTour({ server: { url }, company: { officeKey } }) {
  const office = createOfficeClient({ url, officeKey });
  await seedCompany(office, url);
  await addTodaysJobs(office);
}

/**
 * Walks `legs` on a phone that is signed in as the TOURIST.
 *
 * `visit(name, control, shows)` makes each tap, and returns once the text
 * `shows`, if there is one, has appeared. `look(name)` is then called at each
 * stop: a sight that is new, whether or not it took a tap.
 */
export async function takeTour(
  scene,
  phone,
  { legs = Object.values(LEGS), ...hooks } = {},
) {
  const guide = createGuide(phone, hooks);
  for (const leg of legs) await leg({ ...scene, ...guide, phone });
}
