import { STEPS } from '#domain/ticketStatus';
import { aWrite } from './clients.js';
import { aSignOff, aStep, aTicket, QUICK_RISK } from './records.js';
import { createCompany } from './server.js';

/** A company with two engineers, Ann and Bob, and one ticket of Ann's. */
export async function setScene(server, ticketFields) {
  const company = await createCompany(server);
  const ann = await company.hire({ id: 'ann', displayName: 'Ann Ashe' });
  const bob = await company.hire({ id: 'bob', displayName: 'Bob Birch' });
  const ticket = aTicket({ assignedEngineerId: ann.id, ...ticketFields });
  await company.office.put('templates', [QUICK_RISK]);
  await company.office.put('tickets', [ticket]);
  return { ...company, ann, bob, ticket, ticketId: ticket.id };
}

/** The writes that take an assigned ticket as far as `status`. */
export const stepsTo = (ticketId, status) =>
  STEPS.slice(1, STEPS.indexOf(status) + 1).flatMap(to => [
    ...(to === 'completed'
      ? [aWrite('submissions', aSignOff({ ticketId }))]
      : []),
    aWrite('statusEvents', aStep(ticketId, to)),
  ]);

export const outcomesOf = results => results.map(result => result.outcome);

export const idsOf = records => records.map(record => record.id);
