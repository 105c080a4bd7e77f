import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { readPhone } from '../../src/import/readCells.js';
import { readCsv } from '../../src/import/readCsv.js';
import { readInstant } from '../../src/import/readDates.js';
import { ukClock } from '../../src/ukTime.js';

const vehiclesIn = text =>
  readCsv('vehicles', text).entries.map(entry => entry.record);

const problemsIn = text =>
  readCsv('vehicles', text).problems.map(
    ({ entry, message }) => `${entry.place}: ${message}`,
  );

describe('a sheet as offices save it', () => {
  const SPELLINGS = {
    clean: 'registration,make,lastOdometer\nYD71 KXP,Citroën,42000\n',
    'semicolons and CRLF':
      'sep=;\r\nregistration;make;lastOdometer\r\nYD71 KXP;Citroën;42000,00\r\n',
    'tabs and an empty column':
      'registration\tmodel\tmake\tlastOdometer\n"YD71 KXP"\t\tCitroën\t42 000',
    'a title and empty rows':
      'Fleet, January\n,,\n\nRegistration,MAKE,Last odometer\n,,\nYD71 KXP,Citroën,"42,000"\n\n',
    'other names and spaces':
      'Odometer, Reg, Make,\n42000, "YD71\u00a0KXP" , Citroe\u0308n,\n',
    'a repeated header':
      'reg,make,odometer\nYD71 KXP,Citroën,42000\nreg,make,odometer\n',
    'a name beside another for it':
      'Reg,Registration,make,odometer\n12,YD71 KXP,Citroën,42000\n',
  };
  for (const [name, text] of Object.entries(SPELLINGS)) {
    test(name, () =>
      assert.deepEqual(vehiclesIn(text), [
        { registration: 'YD71 KXP', make: 'Citroën', lastOdometer: 42000 },
      ]),
    );
  }

  test('names rows by their lines in the file', () => {
    const text =
      'Fleet\r\n\r\nreg,make,odometer\r\nA1,"Two\r\nlines",1\r\nA2,Ford,42.000\r\nA3,Ford,42,000\r\nTotal,,7';
    const [ambiguous, outOfStep, totals] = problemsIn(text);
    assert.match(ambiguous, /^line 6: "42.000" is not a whole number/);
    assert.match(outOfStep, /^line 7: it has 4 cells, and the header has 3/);
    assert.match(totals, /^line 8: it is a row of totals/);
  });

  test('an open quote never swallows the rows after it', () =>
    assert.throws(
      () => vehiclesIn('reg,make\nA1,"Ford\nA2,"Fiat"\n'),
      /Line 2, column 2: a quotation mark/,
    ));

  test('refuses a header that it cannot use', () => {
    assert.throws(() => vehiclesIn('A1,Ford'), /No header row/);
    assert.throws(() => vehiclesIn('make\nFord'), /no column for registration/);
    assert.throws(
      () => vehiclesIn('reg,make,Make\nA1,Ford,Fiat'),
      /"make" and "Make" both give make/,
    );
  });

  test('lists the columns that it ignores', () =>
    assert.deepEqual(
      readCsv('vehicles', 'reg,Colour,,\nA1,red,,sold').ignoredColumns,
      ['Colour', 'one with no title, used on line 2'],
    ));

  test('refuses a second table, whichever has more columns', () => {
    for (const header of ['make,reg', 'reg,make,model']) {
      assert.match(
        problemsIn(`reg,make,\nA1,Ford\n\n${header}\nA2,Fiat`)[0],
        /^line 4: it is another header/,
      );
    }
  });

  test('refuses a site whose latitude and longitude are swapped', () => {
    const row = degrees => `A,B,C,${degrees},6.1.27 09:00,6.1.27 10:00`;
    const { problems } = readCsv(
      'tickets',
      [
        'Ref,Customer,Address,Latitude,Longitude,Start,End',
        ...['53.8,-1.5', '-1.5,53.8', '25.2,55.3'].map(row),
      ].join('\n'),
    );
    assert.deepEqual(
      problems.map(({ entry, message }) => `${entry.place}: ${message}`),
      ['line 3: its latitude and longitude are the wrong way round.'],
    );
  });

  test('refuses what a spreadsheet has spoilt', () =>
    assert.deepEqual(problemsIn('id,reg\n1.23457E+11,#N/A'), [
      'line 2: "1.23457E+11" has lost digits. Format the column as text, and retype it.',
      'line 2: "#N/A" is a formula that failed.',
    ]));

  test('mends a phone number that a spreadsheet took for an amount', () =>
    assert.deepEqual(
      ['7700900123', '447700900123', '0113 496 0000', '4417'].map(readPhone),
      ['07700900123', '+447700900123', '0113 496 0000', '4417'],
    ));
});

describe('times', () => {
  const READINGS = {
    '06/01/2027 09:00': '2027-01-06T09:00',
    '6/7/27 9:00': '2027-07-06T08:00',
    '06.07.2027 09.30': '2027-07-06T08:30',
    'Tue 6th July 2027, 12:15 am': '2027-07-05T23:15',
    '6-Sept-27 2pm': '2027-09-06T13:00',
    '2027-07-06T09:00:00': '2027-07-06T08:00',
    '2027-07-06T09:00:00Z': '2027-07-06T09:00',
    '2027-07-06 09:00-0530': '2027-07-06T14:30',
    '31/10/2027 01:30 BST': '2027-10-31T00:30',
  };
  for (const [text, instant] of Object.entries(READINGS)) {
    test(`reads ${text}`, () =>
      assert.equal(readInstant(text), `${instant}:00.000Z`));
  }

  const REFUSALS = {
    '01/13/2027 09:00': /day first/,
    '31/02/2027 09:00': /not a date/,
    '06/01/2027 25:00': /not a date/,
    46393.375: /not a date/,
    '06/01/2027': /has no time/,
    '28/03/2027 01:30': /does not exist/,
    '31/10/2027 01:30': /happens twice/,
  };
  for (const [text, cause] of Object.entries(REFUSALS)) {
    test(`refuses ${text}`, () =>
      assert.throws(() => readInstant(text), cause));
  }

  test('reads back what an export writes, also as the clocks change', () => {
    const changes = fc.constantFrom(
      Date.UTC(2027, 2, 28, 1),
      Date.UTC(2027, 9, 31, 1),
    );
    fc.assert(
      fc.property(
        changes,
        fc.integer({ min: -9000, max: 9000 }),
        (change, seconds) => {
          const instant = new Date(change + seconds * 1000).toISOString();
          assert.equal(readInstant(ukClock(instant)), instant);
        },
      ),
      { seed: 1 },
    );
  });
});
