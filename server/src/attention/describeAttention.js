import { FLAGS } from '#domain/flags';
import { found } from '#domain/problems';
import { shellWord } from '../shellWord.js';
import { spokenTime } from '../ukTime.js';
import { FLAG_WORDS, oneLine, sentenceCase } from '../wording.js';

function describeItem({
  reason,
  collection,
  id,
  at,
  engineerName,
  subject,
  details,
}) {
  const title = FLAG_WORDS[reason] ?? sentenceCase(reason);
  const verb = FLAGS.includes(reason) ? 'handled' : 'approve';
  return found(
    found(title, subject, engineerName, spokenTime(at)).join(' · '),
    details && `  ${details}`,
    `  fieldjob ${verb} ${collection} ${id.startsWith('-') ? '-- ' : ''}${shellWord(id)}`,
  )
    .map(oneLine)
    .join('\n');
}

export const describeAttention = items =>
  items.map(describeItem).join('\n\n') || 'Nothing needs the office now.';
