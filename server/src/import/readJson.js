const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Takes a list of records, a page of the office API, or one record. Gives what `readCsv` does. */
export function readJson(text) {
  let content;
  try {
    content = JSON.parse(text);
  } catch (error) {
    throw new Error(`The file is not valid JSON: ${error.message}`);
  }
  const entries = [content?.items ?? content].flat().map((record, index) => ({
    place: `record ${index + 1}`,
    order: index,
    record,
  }));
  const stray = entries.find(({ record }) => !isObject(record));
  if (stray)
    throw new Error(
      `The file must hold a list of records, and ${stray.place} is not one.`,
    );
  return { entries, problems: [], titles: new Map(), ignoredColumns: [] };
}
