import { squash } from './text.js';

export const SITE_HISTORY_VISITS = 5;

// Two tickets are at one site when they share a customer and an address, however either was typed.
export const siteKey = ticket =>
  `${squash(ticket.customerName)}|${squash(ticket.siteAddress)}`;
