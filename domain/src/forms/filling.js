// Rules for a form while it is being filled in.
import { visitOf } from '../ticketStatus.js';

// Commas before groups of three digits mark thousands; any other is a decimal comma.
const GROUPED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

// Text that is not a number stays text, so it is kept and shown as a mistake.
export const numberFromText = text => {
  const bare = text.replace(/\s/g, '');
  if (GROUPED.test(bare)) return Number(bare.replace(/,/g, ''));
  return PLAIN.test(bare) ? Number(bare.replace(',', '.')) : text;
};

// Why a ticket's form can only be read: cancelled, removed or earlier_visit. Undefined if it is open.
export const lockOf = (ticket, form = ticket) => {
  if (!ticket || ticket.removed) return 'removed';
  if (ticket.status === 'cancelled') return 'cancelled';
  return visitOf(form) === visitOf(ticket) ? undefined : 'earlier_visit';
};

// Runs of neighbouring fields that share a section, as {title, fields}.
export const sectionsOf = fields => {
  const sections = [];
  for (const field of fields) {
    const last = sections[sections.length - 1];
    if (last && last.title === field.section) last.fields.push(field);
    else sections.push({ title: field.section, fields: [field] });
  }
  return sections;
};
