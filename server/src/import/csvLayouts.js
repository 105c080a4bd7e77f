import { squash } from '#domain/text';
import { PRIORITIES, TICKET_STATUSES } from '#domain/ticketStatus';
import {
  readCode,
  readDegrees,
  readList,
  readOneOf,
  readPhone,
  readRegistration,
  readText,
  readWholeNumber,
  readYesOrNo,
} from './readCells.js';
import { readInstant } from './readDates.js';

/**
 * The collections that come from CSV, with a reader for each field and other names for some columns.
 */
export const CSV_LAYOUTS = {
  tickets: {
    readers: {
      id: readCode,
      reference: readCode,
      status: readOneOf(TICKET_STATUSES),
      priority: readOneOf(PRIORITIES),
      customerName: readText,
      siteAddress: readText,
      siteLat: readDegrees,
      siteLng: readDegrees,
      contactName: readText,
      contactPhone: readPhone,
      accessNotes: readText,
      description: readText,
      scheduledStart: readInstant,
      scheduledEnd: readInstant,
      engineerEmail: readText,
      assignedEngineerId: readText,
      requiredTemplateIds: readList,
    },
    aliases: {
      ref: 'reference',
      customer: 'customerName',
      address: 'siteAddress',
      latitude: 'siteLat',
      longitude: 'siteLng',
      contact: 'contactName',
      phone: 'contactPhone',
      start: 'scheduledStart',
      end: 'scheduledEnd',
      engineer: 'engineerEmail',
      forms: 'requiredTemplateIds',
    },
  },
  engineers: {
    readers: {
      id: readCode,
      displayName: readText,
      email: readText,
      password: String,
      vehicleIds: readList,
      disabled: readYesOrNo,
    },
    aliases: { name: 'displayName', vehicles: 'vehicleIds' },
  },
  vehicles: {
    readers: {
      id: readCode,
      registration: readRegistration,
      make: readText,
      model: readText,
      lastOdometer: readWholeNumber,
    },
    aliases: { reg: 'registration', odometer: 'lastOdometer' },
  },
};

/** Gives the field that a column's title names, whatever its case, spacing and punctuation. */
export function fieldFinder({ readers, aliases }) {
  const names = [
    ...Object.keys(readers).map(field => [field, field]),
    ...Object.entries(aliases),
  ];
  const fields = new Map(names.map(([name, field]) => [squash(name), field]));
  return title => fields.get(squash(title));
}
