import { spokenDate } from '#domain/dates';
import { isAnswered } from '#domain/forms/answers';
import { isPosition, toMiles } from '#domain/geo';
import { groupThousands } from '#domain/text';
import { found } from '#domain/problems';

/** "on_site" and "siteAddress" as "On site" and "Site address". */
export function sentenceCase(name) {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

export const counted = (count, noun) =>
  `${groupThousands(count)} ${noun}${count === 1 ? '' : 's'}`;

const NO_FIX_REASONS = {
  denied: 'Location was not allowed',
  unavailable: 'Location was not available',
  timeout: 'No GPS fix in time',
};

const spokenDistance = meters =>
  meters < 1000 ? `${meters} m` : `${toMiles(meters)} miles`;

export function describePosition(record) {
  const { lat, lng, accuracy, distanceFromSiteMeters, noFixReason } = record;
  if (!isPosition(record)) return NO_FIX_REASONS[noFixReason] ?? '';
  return found(
    `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy ? ` ±${Math.round(accuracy)} m` : ''}`,
    Number.isFinite(distanceFromSiteMeters) &&
      `${spokenDistance(distanceFromSiteMeters)} from the site`,
  ).join('\n');
}

const ANSWER_WORDS = {
  boolean: answer => (answer ? 'Yes' : 'No'),
  multi: options => options.join('; '),
  date: spokenDate,
  photo: ids => counted(ids.length, 'photo'),
  video: ids => counted(ids.length, 'video'),
  signature: () => 'Signed',
};

/** An answer in words, or undefined when there is none. */
export const describeAnswer = (field, answer) =>
  isAnswered(answer) ? (ANSWER_WORDS[field.type] ?? String)(answer) : undefined;

export const FLAG_WORDS = {
  stop: 'Job stopped',
  failed_check: 'Failed vehicle check',
  declined: 'Declined',
  no_access: 'No access',
  parts_needed: 'Parts needed',
  far_from_site: 'Far from the site',
  conflict: 'Not applied: the office had changed the ticket',
  late: 'Received after the office had made a change',
  wrong_clock: 'The phone’s clock was wrong',
};

/** Text that can neither break a line nor send a terminal a command. */
export const oneLine = text => text.replace(/\p{Cc}+/gu, ' ');
