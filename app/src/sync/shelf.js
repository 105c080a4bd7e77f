const FORMAT_KEY = 'format';
const FORMAT_VERSION = '2';
// Format 1 is format 2 with nothing put away yet.
const KNOWN_FORMATS = ['1', FORMAT_VERSION];

// Android's SQLite takes 999 keys a statement and about 2 MB a value.
const KEYS_PER_CALL = 900;
const CHARACTERS_PER_VALUE = 400_000;

// A set and a remove are two transactions, so a removal is first saved as this.
const TOMBSTONE = '';
const PARTS_MARK = '#';

const partKey = (key, index) => `${PARTS_MARK}${index}/${key}`;
const isHighSurrogate = code => code >= 0xd800 && code <= 0xdbff;

export const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

const splitText = text => {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHARACTERS_PER_VALUE;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};

/** Fills transactions with lists of `[key, text]`, never parting one value's list. */
const inTransactions = lists => {
  const groups = [];
  for (const texts of lists.filter(each => each.length > 0)) {
    const hasRoom = groups.at(-1)?.length + texts.length <= KEYS_PER_CALL;
    if (!hasRoom) groups.push([]);
    groups.at(-1).push(...texts);
  }
  return groups;
};

/**
 * JSON values by key, of any size, on one AsyncStorage database. A `write` of
 * up to 900 keys is one transaction; a longer one lands in the order given.
 * Callers must not overlap writes.
 */
export const openShelf = async database => {
  const keys = new Set(await database.getAllKeys());

  const readTexts = async wanted => {
    const texts = new Map();
    const groups = inGroups(wanted, KEYS_PER_CALL);
    const found = await Promise.all(groups.map(some => database.getMany(some)));
    groups.forEach((group, index) =>
      group.forEach(key => texts.set(key, found[index][key])),
    );
    return texts;
  };

  const partKeysOf = key => {
    const parts = [];
    while (keys.has(partKey(key, parts.length))) {
      parts.push(partKey(key, parts.length));
    }
    return parts;
  };

  const joinParts = async (key, count) => {
    const texts = await readTexts(partKeysOf(key).slice(0, count));
    return [...texts.values()].join('');
  };

  const encode = (key, value) => {
    const cleared = partKeysOf(key).map(part => [part, TOMBSTONE]);
    const text = value === undefined ? TOMBSTONE : JSON.stringify(value);
    if (text.length <= CHARACTERS_PER_VALUE) return [...cleared, [key, text]];
    const parts = splitText(text);
    return [
      ...cleared,
      ...parts.map((part, index) => [partKey(key, index), part]),
      [key, `${PARTS_MARK}${parts.length}`],
    ];
  };

  // A tombstone that stays is harmless, and is swept when it is next read.
  const sweep = async dead => {
    dead.forEach(key => keys.delete(key));
    for (const group of inGroups(dead, KEYS_PER_CALL)) {
      await database.removeMany(group).catch(() => {});
    }
  };

  let format = keys.delete(FORMAT_KEY)
    ? (await readTexts([FORMAT_KEY])).get(FORMAT_KEY)
    : undefined;
  if (format !== undefined && !KNOWN_FORMATS.includes(format)) {
    throw new Error(`Saved data has format ${format}: update the app.`);
  }

  // Left until there is something to write, so that a full disk still opens.
  const markFormat = async () => {
    if (format === FORMAT_VERSION) return;
    await database.setMany({ [FORMAT_KEY]: FORMAT_VERSION });
    format = FORMAT_VERSION;
  };

  return {
    keys: () => [...keys].filter(key => !key.startsWith(PARTS_MARK)),
    has: key => keys.has(key),

    /** Resolves with a Map of the keys that have a value. */
    async read(wanted) {
      const values = new Map();
      const dead = [];
      for (const [key, text] of await readTexts(wanted)) {
        if (text === TOMBSTONE) dead.push(key, ...partKeysOf(key));
        if (!text) continue;
        const whole = text.startsWith(PARTS_MARK)
          ? await joinParts(key, Number(text.slice(1)))
          : text;
        values.set(key, JSON.parse(whole));
      }
      await sweep(dead);
      return values;
    },

    /** Takes `[key, value]` pairs; an undefined value removes its key. */
    async write(entries) {
      const lists = [...new Map(entries)].map(entry =>
        [...new Map(encode(...entry))].filter(
          ([key, text]) => text !== TOMBSTONE || keys.has(key),
        ),
      );
      for (const group of inTransactions(lists)) {
        await markFormat();
        await database.setMany(Object.fromEntries(group));
        group.forEach(([key]) => keys.add(key));
      }
      const dead = lists.flat().filter(([, text]) => text === TOMBSTONE);
      await sweep(dead.map(([key]) => key));
    },
  };
};
