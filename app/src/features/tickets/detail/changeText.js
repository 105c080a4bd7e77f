import { formatWindow } from '../../../locales/format';
import { i18n } from '../../../locales/i18n';

const CONTEXT_WORDS = 6;

const WORDS_FOR = {
  window: ticket => formatWindow(ticket),
  address: ticket => ticket.siteAddress,
  pin: ticket => `${ticket.siteLat.toFixed(5)}, ${ticket.siteLng.toFixed(5)}`,
  priority: ticket => i18n.t(`tickets:priority.${ticket.priority}`),
  customer: ticket => ticket.customerName,
  contact: ticket =>
    [ticket.contactName, ticket.contactPhone].filter(Boolean).join(', '),
  access: ticket => ticket.accessNotes,
  description: ticket => ticket.description,
  forms: (ticket, templates) =>
    ticket.requiredTemplateIds
      .map(id => templates.get(id)?.name ?? id)
      .join(', '),
  reference: ticket => ticket.reference,
};

const wordsIn = text => text?.match(/\S+\s*/g) ?? [];

const sharedStart = (a, b) => {
  const differs = a.findIndex((word, at) => word.trim() !== b[at]?.trim());
  return differs < 0 ? a.length : differs;
};

/** A detail's old and new words. A long stretch that both share at either end is cut to "…". */
export const changeText = (name, before, after, templates) => {
  const both = [before, after].map(ticket =>
    wordsIn(WORDS_FOR[name](ticket, templates)),
  );
  const head = sharedStart(...both);
  const tail = sharedStart(...both.map(words => words.slice(head).reverse()));
  const [cutHead, cutTail] = [head, tail].map(shared =>
    shared > 2 * CONTEXT_WORDS ? shared - CONTEXT_WORDS : 0,
  );

  return both.map(words =>
    [
      cutHead > 0 ? '… ' : '',
      ...words.slice(cutHead, words.length - cutTail),
      cutTail > 0 ? '…' : '',
    ].join(''),
  );
};
