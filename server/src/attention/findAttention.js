import { spokenDate } from '#domain/dates';
import { FLAGS } from '#domain/flags';
import { answerOf } from '#domain/forms/answers';
import { failedItems } from '#domain/forms/vehicleCheck';
import { formatMoney } from '#domain/money';
import { found } from '#domain/problems';
import { ENGINEER_COLLECTIONS } from '#domain/schemas/office';
import { loadTemplates } from '../officeClient/templates.js';
import { counted, describePosition, sentenceCase } from '../wording.js';

const REASONS = [...FLAGS, 'leave_to_decide', 'expense_to_decide'];

const TO_DECIDE = {
  leave: request => request.status === 'pending' && 'leave_to_decide',
  expenses: expense => expense.state === 'submitted' && 'expense_to_decide',
};

const DETAILS = {
  statusEvents: event => [sentenceCase(event.to), describePosition(event)],
  submissions: (submission, template) => [
    template.name,
    ...(submission.stopCauses ?? []),
    ...failedItems(template, submission.values).map(
      ({ key, label }) =>
        `${label}: ${answerOf(submission.values, `${key}.note`)}`,
    ),
  ],
  ticketNotes: note => [note.body],
  messages: message => [message.body],
  leave: ({ startDate, endDate, days, reason }) => [
    `${spokenDate(startDate)} to ${spokenDate(endDate)}`,
    counted(days, 'day'),
    reason,
  ],
  expenses: ({ amountPence, category, merchant, date }) => [
    formatMoney(amountPence),
    category,
    merchant,
    spokenDate(date),
  ],
};

async function findRecords(office) {
  const flagged = ENGINEER_COLLECTIONS.map(async collection => {
    const records = await office.collect(collection, {
      filters: { flagged: true },
    });
    return [...records.values()].map(record => ({
      collection,
      record,
      reason: FLAGS.find(flag => record.flags.includes(flag)),
    }));
  });
  const undecided = Object.entries(TO_DECIDE).map(
    async ([collection, reasonFor]) => {
      const records = await office.collect(collection, {
        keep: record => reasonFor(record) && record,
      });
      return [...records.values()].map(record => ({
        collection,
        record,
        reason: reasonFor(record),
      }));
    },
  );
  return (await Promise.all([...flagged, ...undecided])).flat();
}

async function namesOf(office, collection, field, ids) {
  const names = new Map();
  for (const id of new Set(ids.filter(Boolean)))
    names.set(id, (await office.find(collection, id))?.[field] ?? id);
  return names;
}

/** Flagged records that nobody has handled, then leave and expenses to decide. */
export async function findAttention(office) {
  const items = await findRecords(office);
  const idsIn = field => items.map(({ record }) => record[field]);
  const [templateOf, references, registrations] = await Promise.all([
    loadTemplates(office),
    namesOf(office, 'tickets', 'reference', idsIn('ticketId')),
    namesOf(office, 'vehicles', 'registration', idsIn('vehicleId')),
  ]);
  return items
    .map(({ collection, record, reason }) => ({
      reason,
      collection,
      id: record.id,
      at: record.at ?? record.submittedAt ?? record.receivedAt,
      engineerName: record.engineerName,
      subject:
        references.get(record.ticketId) ?? registrations.get(record.vehicleId),
      details: found(
        ...(DETAILS[collection]?.(record, templateOf(record)) ?? []),
      ).join(' · '),
    }))
    .sort(
      (a, b) =>
        REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason) ||
        a.at.localeCompare(b.at),
    );
}
