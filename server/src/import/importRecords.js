import { LIMITS } from '#domain/limits';
import { findRepeats, naturalField } from './identity.js';

/** Splits entries into parts that each fit one PUT. */
function intoParts(entries) {
  const parts = [];
  let bytes = Infinity;
  for (const entry of entries) {
    const size = Buffer.byteLength(JSON.stringify(entry.record)) + 2;
    if (
      bytes + size > LIMITS.jsonBodyBytes ||
      parts.at(-1).length === LIMITS.officePutRecords
    ) {
      parts.push([]);
      bytes = 0;
    }
    parts.at(-1).push(entry);
    bytes += size;
  }
  return parts;
}

async function putPart(office, collection, part, dryRun) {
  try {
    const records = part.map(entry => entry.record);
    const { results } = await office.put(collection, records, { dryRun });
    return {
      results: results.map((result, index) => ({
        ...result,
        entry: part[index],
      })),
      problems: [],
    };
  } catch (error) {
    if (!error.fields?.every(({ index }) => part[index])) throw error;
    // A missing id only echoes the bad reference, e-mail or registration that would have given one.
    const nameless = new Set(
      error.fields
        .filter(({ field }) => field === naturalField(collection))
        .map(({ index }) => index),
    );
    const problems = error.fields
      .filter(({ index, field }) => field !== 'id' || !nameless.has(index))
      .map(({ index, field, message }) => ({
        entry: part[index],
        field,
        message: message.replace(`${field}: `, ''),
      }));
    return { results: [], problems };
  }
}

/** The server has nothing to add about a cell that could not be read, or a row that is out of step. */
function withoutEchoes(ownProblems, serverProblems) {
  const keyOf = (entry, field = '') => `${entry.order} ${field}`;
  const known = new Set(
    ownProblems.map(({ entry, field }) => keyOf(entry, field)),
  );
  const fresh = serverProblems.filter(
    ({ entry, field }) =>
      !known.has(keyOf(entry)) && !known.has(keyOf(entry, field)),
  );
  return [...ownProblems, ...fresh].sort(
    (a, b) => a.entry.order - b.entry.order,
  );
}

async function rehearse(office, collection, parts, onProgress) {
  const answers = [];
  for (const part of parts) {
    answers.push(await putPart(office, collection, part, true));
    onProgress('Checking', part.length);
  }
  return {
    results: answers.flatMap(answer => answer.results),
    problems: answers.flatMap(answer => answer.problems),
  };
}

async function save(office, collection, parts, onProgress) {
  const saved = [];
  for (const part of parts) {
    try {
      const { results, problems } = await putPart(
        office,
        collection,
        part,
        false,
      );
      if (problems.length > 0)
        throw new Error(`${problems[0].entry.place}: ${problems[0].message}`);
      saved.push(...results);
    } catch (error) {
      throw new Error(
        `The file is sound, but the import stopped at ${part[0].place} with ${saved.length} records saved. Import it again to finish. ${error.message}`,
      );
    }
    onProgress('Saving', part.length);
  }
  return saved;
}

/**
 * Puts the entries that were read from a file, and gives `{results, problems}`.
 * Every part is rehearsed before any is saved, so a bad file changes nothing.
 */
export async function importRecords(
  office,
  collection,
  file,
  { dryRun, onProgress },
) {
  const ownProblems = [
    ...file.problems,
    ...findRepeats(collection, file.entries),
  ];
  const rehearsal = await rehearse(
    office,
    collection,
    intoParts(file.entries),
    onProgress,
  );
  const problems = withoutEchoes(ownProblems, rehearsal.problems);
  if (problems.length > 0 || dryRun)
    return { results: rehearsal.results, problems };

  const isUnchanged = ({ outcome }) => outcome === 'unchanged';
  const unchanged = rehearsal.results.filter(isUnchanged);
  const toSave = rehearsal.results
    .filter(result => !isUnchanged(result))
    .map(({ entry }) => entry);
  onProgress('Saving', unchanged.length);
  const saved = await save(office, collection, intoParts(toSave), onProgress);
  return { results: [...saved, ...unchanged], problems };
}
