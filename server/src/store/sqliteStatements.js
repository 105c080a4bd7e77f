const KEPT_STATEMENTS = 300;
const KEPT_SQL_LENGTH = 4000;

/** Rows come as arrays, since JavaScript makes objects of them faster than the addon. */
function compile(database, text) {
  const statement = database.prepare(text);
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  function toRow(values) {
    const row = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return { reader: true, all: values => statement.all(values).map(toRow) };
}

/** What Kysely needs of a connection, with short statements kept prepared. */
export function keepingStatements(database) {
  const statements = new Map();
  return {
    prepare(text) {
      if (text.length > KEPT_SQL_LENGTH) return compile(database, text);
      if (statements.size > KEPT_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, compile(database, text));
      return statements.get(text);
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}
