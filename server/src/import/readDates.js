import moment from 'moment';
import { MINUTE_MS } from '#domain/dates';
import { instantsShowing } from '../ukTime.js';

// Day first, unless the year leads or the month is a word.
const DAY_FORMATS = [
  'D M YYYY',
  'YYYY M D',
  'YYYY M DD',
  'D M YY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const DAY_AND_TIME =
  /^(?<day>.{6,40}?)(?:T|,? +(?:at +)?)(?<hour>\d\d?)(?:[:.](?<minute>[0-5]\d)(?::(?<second>[0-5]\d(?:\.\d+)?))?|(?= *[ap]))(?: *(?<half>[ap])\.?m\.?)? *(?<zone>Z|UTC|GMT|BST|[+-]\d\d(?::?[0-5]\d)?)?$/i;
const NAMED_OFFSETS = { Z: 0, UTC: 0, GMT: 0, BST: 60 };

// A file names the same few days over and over, and trying each format is slow.
const daysRead = new Map();

function parseDay(text) {
  const words = text
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    // A strict D or M takes no leading zero.
    .replace(/\b0(?=\d )/g, '')
    .trim();
  return DAY_FORMATS.map(format => moment.utc(words, format, true)).find(day =>
    day.isValid(),
  );
}

function dayOf(text) {
  if (!daysRead.has(text)) daysRead.set(text, parseDay(text));
  return daysRead.get(text);
}

/** A date as YYYY-MM-DD. */
export function readDay(text) {
  const day = dayOf(text);
  if (!day)
    throw new Error('is not a date. Write the day first, as in 06/01/2027.');
  return day.format('YYYY-MM-DD');
}

function hourOf({ hour, half }) {
  if (!half) return hour < 24 ? Number(hour) : undefined;
  return hour >= 1 && hour <= 12
    ? (hour % 12) + (/p/i.test(half) ? 12 : 0)
    : undefined;
}

function offsetMinutes(zone) {
  const digits = zone.replace(/\D/g, '');
  const minutes = digits.slice(0, 2) * 60 + Number(digits.slice(2));
  return (
    NAMED_OFFSETS[zone.toUpperCase()] ?? (zone[0] === '-' ? -minutes : minutes)
  );
}

function inUkTime(clockMs) {
  const instants = instantsShowing(clockMs);
  if (instants.length === 1) return instants[0];
  throw new Error(
    instants.length === 0
      ? 'does not exist, because the clocks go forward then.'
      : 'happens twice, because the clocks go back then. Add BST or GMT.',
  );
}

/** A date and time as an ISO instant. Without a zone it is UK time. */
export function readInstant(text) {
  const parts = DAY_AND_TIME.exec(text.replace(/\s/g, ' '))?.groups;
  const [day, hour] = parts ? [dayOf(parts.day), hourOf(parts)] : [];
  if (!day || hour === undefined) {
    throw new Error(
      dayOf(text)
        ? 'has no time. Add one, as in 06/01/2027 09:00.'
        : 'is not a date and time. Write the day first, as in 06/01/2027 09:00.',
    );
  }
  const { minute = 0, second = 0, zone } = parts;
  const clockMs =
    day.valueOf() +
    (hour * 60 + Number(minute)) * MINUTE_MS +
    Math.round(second * 1000);
  const ms = zone
    ? clockMs - offsetMinutes(zone) * MINUTE_MS
    : inUkTime(clockMs);
  return new Date(ms).toISOString();
}
