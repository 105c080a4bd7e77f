import { found } from '#domain/problems';
import { spokenTime } from '../ukTime.js';
import { describePosition, FLAG_WORDS, sentenceCase } from '../wording.js';
import { drawPhotos } from './pictures.js';
import { COLOURS } from './sheet.js';

const SHARES = [0.2, 0.52, 0.28];
const CAUTIONS = ['far_from_site', 'conflict', 'late', 'wrong_clock'];

const STEP_WORDS = {
  travelling: 'Started travel',
  on_site: 'Arrived on site',
  in_progress: 'Started work',
  completed: 'Completed',
};

const NOTE_WORDS = { seen: 'Opened the ticket', eta: 'Arrival estimate' };

export const cautionsOf = ({ flags = [] }) =>
  flags.filter(flag => CAUTIONS.includes(flag)).map(flag => FLAG_WORDS[flag]);

const eventEntry = event => ({
  record: event,
  title: STEP_WORDS[event.to] ?? sentenceCase(event.to),
});

const noteEntry = note => ({
  record: note,
  title: NOTE_WORDS[note.kind] ?? sentenceCase(note.kind),
  details: found(
    note.runningLate && 'Running late',
    note.etaAt && spokenTime(note.etaAt),
    note.body,
  ),
  photoIds: note.mediaIds,
});

const formEntry = ({ submission, template }) => ({
  record: { ...submission, at: submission.submittedAt },
  title: `${template.name} submitted`,
  details: found(submission.outcome && `Outcome: ${submission.outcome}`),
  colour: submission.outcome === 'stop' ? COLOURS.danger : undefined,
});

const officeEntry = change => ({
  record: change,
  title: `${sentenceCase(change.kind)} by the office`,
  details: found(change.fields?.map(sentenceCase).join(', ')),
});

/** Everything that happened on a visit, in the order that the server received it. */
export async function drawTimeline(
  sheet,
  { events, notes, forms, officeChanges },
  readPhoto,
) {
  const entries = [
    ...events.map(eventEntry),
    ...notes.map(noteEntry),
    ...forms.map(formEntry),
    ...officeChanges.map(officeEntry),
  ].sort((a, b) => a.record.sequence - b.record.sequence);
  if (entries.length === 0) {
    sheet.row([
      { text: 'Nothing has been recorded yet.', colour: COLOURS.muted },
    ]);
    return;
  }

  sheet.columnTitles(['Time', 'What happened', 'Position'], SHARES);
  for (const { record, title, details = [], colour, photoIds } of entries) {
    sheet.row(
      [
        { text: spokenTime(record.at), colour: COLOURS.muted },
        { text: [title, ...details, ...cautionsOf(record)].join('\n'), colour },
        { text: describePosition(record), colour: COLOURS.muted, size: 8.5 },
      ],
      SHARES,
    );
    if (photoIds?.length) await drawPhotos(sheet, photoIds, readPhoto);
  }
}
