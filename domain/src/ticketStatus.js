import { found, problem } from './problems.js';

export const STEPS = [
  'assigned',
  'travelling',
  'on_site',
  'in_progress',
  'completed',
];
export const TICKET_STATUSES = [...STEPS, 'cancelled'];
export const PRIORITIES = ['low', 'normal', 'high', 'urgent'];

export const isOpen = ticket =>
  ticket.status !== 'completed' && ticket.status !== 'cancelled';

export const isUnderWay = ticket =>
  isOpen(ticket) && ticket.status !== 'assigned';

export const nextStatus = ticket =>
  isOpen(ticket) ? STEPS[STEPS.indexOf(ticket.status) + 1] : undefined;

export const visitOf = record => record.visit ?? 1;

// Forms, notes and events count only on the visit, and for the engineer, that they were made for.
export const onCurrentVisit = (ticket, records) =>
  records.filter(
    record =>
      record.ticketId === ticket.id &&
      record.engineerId === ticket.assignedEngineerId &&
      visitOf(record) === visitOf(ticket),
  );

// The stops that no later go on the same template has lifted. `submissions` are in push order.
export const standingStops = (ticket, submissions) => {
  const latest = new Map(
    onCurrentVisit(ticket, submissions).map(form => [form.templateId, form]),
  );
  return [...latest.values()].filter(form => form.outcome === 'stop');
};

const missingForm = ({ id, kind, name }) => {
  const params = { templateId: id, name };
  if (kind === 'risk_assessment')
    return problem('risk_assessment_required', 'status', params);
  return problem(
    kind === 'sign_off' ? 'sign_off_required' : 'form_required',
    'status',
    params,
  );
};

/**
 * What stands between a ticket and the status `to`. A problem's `params.templateId` names the form that mends it.
 * `templateOf(id)` gives a template's latest version; `submissions` are in push order, each with its `outcome`.
 */
export const checkStep = (ticket, to, { templateOf, submissions }) => {
  if (!to || to !== nextStatus(ticket)) {
    return [problem('illegal_step', 'status', { from: ticket.status, to })];
  }
  if (to !== 'in_progress' && to !== 'completed') return [];

  const submitted = new Set(
    onCurrentVisit(ticket, submissions).map(form => form.templateId),
  );
  const required = (ticket.requiredTemplateIds ?? []).map(
    id => templateOf(id) ?? { id, name: id },
  );
  const due = required.filter(
    template => to === 'completed' || template.kind === 'risk_assessment',
  );
  return found(
    ...standingStops(ticket, submissions).map(({ templateId }) =>
      problem('job_stopped', 'status', { templateId }),
    ),
    ...due.filter(template => !submitted.has(template.id)).map(missingForm),
    to === 'completed' &&
      !required.some(template => template.kind === 'sign_off') &&
      problem('sign_off_required', 'status'),
  );
};
