import { found } from '#domain/problems';
import { visitOf } from '#domain/ticketStatus';
import { spokenTime } from '../ukTime.js';
import { sentenceCase } from '../wording.js';
import { drawForm } from './form.js';
import { COLOURS, MARGIN, Sheet } from './sheet.js';
import { drawTimeline } from './timeline.js';

const BANNER_HEIGHT = 92;

function drawBanner(sheet, { company, ticket }) {
  const { pdf } = sheet;
  const half = { width: sheet.width / 2, height: 36, ellipsis: true };
  const right = MARGIN + half.width;
  const colour = '#FFFFFF';
  pdf.rect(0, 0, pdf.page.width, BANNER_HEIGHT).fill(COLOURS.primary);
  sheet.write(
    { text: 'Visit report', bold: true, size: 20, colour },
    MARGIN,
    26,
    half,
  );
  sheet.write({ text: company.name, size: 11, colour }, MARGIN, 54, half);
  sheet.write(
    { text: ticket.reference, bold: true, size: 14, colour },
    right,
    31,
    {
      ...half,
      height: 20,
      align: 'right',
    },
  );
  sheet.write(
    { text: sentenceCase(ticket.status), size: 11, colour },
    right,
    54,
    {
      ...half,
      align: 'right',
    },
  );
  pdf.y = BANNER_HEIGHT + 16;
}

function drawTicket(sheet, { ticket, engineerName }) {
  sheet.fact('Customer', ticket.customerName, { bold: true });
  const facts = {
    Site: ticket.siteAddress,
    'Site contact': found(ticket.contactName, ticket.contactPhone).join(', '),
    Job: ticket.description,
    Priority: sentenceCase(ticket.priority),
    Scheduled: `${spokenTime(ticket.scheduledStart)} to ${spokenTime(ticket.scheduledEnd)}`,
    Engineer: engineerName,
  };
  for (const [label, text] of Object.entries(facts)) {
    if (text) sheet.fact(label, text);
  }
}

/** The visits on which anything happened, and the present one. */
function visitsOf({ ticket, events, notes, forms }) {
  const officeChanges = ticket.officeChanges ?? [];
  const sent = [...events, ...notes, ...forms.map(form => form.submission)];
  const numbers = new Set([...sent, ...officeChanges, ticket].map(visitOf));
  return [...numbers]
    .sort((a, b) => a - b)
    .map(number => {
      const isOnVisit = record => visitOf(record) === number;
      return {
        number,
        engineerNames: [
          ...new Set(sent.filter(isOnVisit).map(record => record.engineerName)),
        ],
        events: events.filter(isOnVisit),
        notes: notes.filter(isOnVisit),
        forms: forms.filter(form => isOnVisit(form.submission)),
        officeChanges: officeChanges.filter(isOnVisit),
      };
    });
}

function formTitle({ template }, index, forms) {
  const isSameForm = form => form.template.id === template.id;
  const total = forms.filter(isSameForm).length;
  const attempt = forms.slice(0, index + 1).filter(isSameForm).length;
  return total > 1
    ? `${template.name} (${attempt} of ${total})`
    : template.name;
}

/**
 * A ticket's record as a PDF stream. `records` are `{company, ticket, engineerName, events, notes, forms}`,
 * where each form is `{submission, template}` and forms are in push order.
 */
export async function drawReport(records, readPhoto) {
  const { company, ticket } = records;
  const sheet = new Sheet({
    Title: `Visit report ${ticket.reference}`,
    Author: company.name,
  });
  drawBanner(sheet, records);
  drawTicket(sheet, records);

  const visits = visitsOf(records);
  for (const visit of visits) {
    const prefix = visits.length > 1 ? `Visit ${visit.number}: ` : '';
    sheet.heading(
      found(`${prefix}Timeline`, ...visit.engineerNames).join(' · '),
    );
    await drawTimeline(sheet, visit, readPhoto);
    for (const [index, form] of visit.forms.entries()) {
      sheet.heading(prefix + formTitle(form, index, visit.forms));
      await drawForm(sheet, form, readPhoto);
    }
  }
  const madeAt = spokenTime(new Date().toISOString());
  return sheet.finish(
    `${ticket.reference} · Made ${madeAt} · All times are UK time`,
  );
}
