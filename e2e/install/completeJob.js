// An engineer's phone, as a process of its own so that it can be made to trust a certificate.
// Usage: node completeJob.js EMAIL PASSWORD TICKET_ID
import assert from 'node:assert/strict';
import { assessment } from '../../server/src/demo/forms.js';
import { aWrite, signIn } from '../../server/test/support/clients.js';
import { outcomesOf, stepsTo } from '../../server/test/support/scene.js';

const [email, password, ticketId] = process.argv.slice(2);
const phone = await signIn(process.env.FIELDJOB_URL, { email, password });
const { engineer } = await phone.pull();
const [travel, arrive, ...work] = stepsTo(ticketId, 'completed');
const assess = aWrite('submissions', {
  id: 'assessment',
  ticketId,
  ...assessment(engineer),
});
const results = await phone.push([travel, arrive, assess, ...work]);
assert.deepEqual([...new Set(outcomesOf(results))], ['applied']);
