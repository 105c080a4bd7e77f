// What a row of the timeline says.
import { eventFlags } from '@fieldjob/domain/flags';
import { isPosition, metersFromSite } from '@fieldjob/domain/geo';
import { formatTime } from '../../../locales/format';
import { i18n } from '../../../locales/i18n';
import { distanceText } from '../../location/distanceText';
import { STEP_ICONS } from '../steps';

const t = i18n.getFixedT(null, 'status');

export const NOTE_LOOKS = {
  seen: { icon: 'eye-outline' },
  accepted: { icon: 'thumb-up-outline' },
  declined: { icon: 'thumb-down-outline', tone: 'warning' },
  eta: { icon: 'clock-fast' },
  note: { icon: 'note-text-outline' },
  correction: { icon: 'pencil-outline' },
  paused: { icon: 'pause', tone: 'warning' },
  resumed: { icon: 'play' },
  no_access: { icon: 'door-closed-lock', tone: 'warning' },
  parts_needed: { icon: 'package-variant', tone: 'warning' },
};

const etaTitle = ({ etaAt, runningLate }) => {
  if (!etaAt) return t(runningLate ? 'eta.late' : 'way.eta');
  return t(runningLate ? 'note.etaLate' : 'note.eta', {
    time: formatTime(etaAt),
  });
};

const noteTitle = (note, about) => {
  if (about) return t('note.correctionOf', { step: t(`done.${about.to}`) });
  return note.kind === 'eta' ? etaTitle(note) : t(`note.${note.kind}`);
};

const officeTitle = ({ kind, fields = [] }) => {
  const names = new Set(
    fields.map(name => t([`field.${name}`, 'field.other'])),
  );
  return t(`office.${kind}`, { fields: [...names].join(', ') });
};

/** `{title, icon, tone, filled}` for an entry. `about` is the step that a correction names. */
export const headingOf = (collection, record, about) => {
  if (collection === 'statusEvents') {
    const stands = record.applied !== false;
    return {
      title: t(`done.${record.to}`),
      icon: STEP_ICONS[record.to],
      tone: stands ? 'info' : 'neutral',
      filled: stands,
    };
  }
  return collection === 'ticketNotes'
    ? {
        tone: 'neutral',
        ...NOTE_LOOKS[record.kind],
        title: noteTitle(record, about),
      }
    : { tone: 'info', icon: 'office-building', title: officeTitle(record) };
};

/** Where a record was made, or why a step does not say. */
export const placeOf = (record, ticket, isHeld) => {
  if (!isPosition(record)) {
    if (!record.to) return undefined;
    const isLooking = isHeld && record.noFixReason === 'timeout';
    return t([
      `noFix.${isLooking ? 'looking' : record.noFixReason}`,
      'noFix.other',
    ]);
  }
  const meters =
    record.distanceFromSiteMeters ?? metersFromSite(ticket, record);
  return [
    meters >= 0 && t('place.fromSite', { distance: distanceText(meters) }),
    record.accuracy >= 0 &&
      t('place.accuracy', { distance: distanceText(record.accuracy) }),
  ]
    .filter(Boolean)
    .join(' · ');
};

/** What the office will notice about a record. The server's flags stand once it has them. */
export const warningsOf = (record, ticket) => {
  const flags = record.flags ?? [
    ...eventFlags(record, ticket),
    record.applied === false && 'conflict',
  ];
  return ['far_from_site', 'conflict', 'wrong_clock']
    .filter(flag => flags.includes(flag))
    .map(flag => t(`flag.${flag}`));
};
