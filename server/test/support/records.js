// Valid records, with whatever a test cares about laid over them.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '#domain/dates';
import { STEPS } from '#domain/ticketStatus';

export const SITE = { lat: 53.7997, lng: -1.5492 };

export const SIGNATURE = {
  width: 300,
  height: 150,
  strokes: [
    [
      [20, 40],
      [120, 90],
      [260, 30],
    ],
  ],
};

export const fromNow = milliseconds =>
  new Date(Date.now() + milliseconds).toISOString();

const record = defaults => fields => ({
  id: randomUUID(),
  ...defaults(),
  ...fields,
});

export const anEngineer = record(() => ({
  displayName: 'Sam Okafor',
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
}));

export const aTicket = record(() => ({
  reference: 'T-1001',
  customerName: 'Aire Valley Bakery',
  siteAddress: `Unit ${randomUUID()}, Leeds LS1 4AP`,
  siteLat: SITE.lat,
  siteLng: SITE.lng,
  description: 'Oven will not hold its temperature',
  priority: 'normal',
  scheduledStart: fromNow(0),
  scheduledEnd: fromNow(2 * HOUR_MS),
  requiredTemplateIds: [],
}));

/** The step of a ticket that ends in `to`. */
export const aStep = (ticketId, to, fields) => ({
  id: randomUUID(),
  ticketId,
  from: STEPS[STEPS.indexOf(to) - 1],
  to,
  at: fromNow(0),
  ...SITE,
  ...fields,
});

export const aNote = record(() => ({
  kind: 'note',
  body: 'Key is at reception',
  at: fromNow(0),
}));

export const aSignOff = record(() => ({
  templateId: 'sign-off',
  templateVersion: 1,
  values: { customerName: 'Pat Lee', signature: SIGNATURE },
}));

/** A short risk template for the office to put, and a "go" that answers it. */
export const QUICK_RISK = {
  id: 'quick-risk',
  name: 'Quick risk',
  kind: 'risk_assessment',
  fields: [
    {
      key: 'safe',
      label: 'Is it safe?',
      type: 'boolean',
      required: true,
      stopIf: false,
    },
    {
      key: 'hazards',
      label: 'Hazards',
      type: 'multi',
      options: ['Height'],
      hazards: { Height: ['Use a platform'] },
    },
    { key: 'photos', label: 'Photos', type: 'photo' },
  ],
};

export const anAssessment = record(() => ({
  templateId: QUICK_RISK.id,
  templateVersion: 1,
  values: { safe: true },
}));

export const anExpense = record(() => ({
  category: 'parking',
  amountPence: 450,
  vatPence: 75,
  date: fromNow(-DAY_MS).slice(0, 10),
  merchant: 'City Parking',
}));

export const aJourney = record(() => ({
  type: 'work',
  state: 'submitted',
  startedAt: fromNow(-HOUR_MS),
  endedAt: fromNow(0),
  points: [
    { ...SITE, t: Date.now() - HOUR_MS },
    { ...SITE, lat: SITE.lat + 0.01, t: Date.now() },
  ],
}));

export const aTimeEntry = record(() => ({ clockIn: fromNow(-HOUR_MS) }));

// A Friday to a Monday.
export const aLeaveRequest = record(() => ({
  startDate: '2099-01-02',
  endDate: '2099-01-05',
}));

export const aVehicle = record(() => ({
  registration: 'YD71 KXP',
  make: 'Ford',
  model: 'Transit',
  lastOdometer: 42000,
}));
