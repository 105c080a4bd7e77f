import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { checkTemplate } from '#domain/forms/checkTemplate';
import { root } from '../scripts/lib/bundle.js';

const read = path => readFileSync(join(root, path), 'utf8');

const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, ...groups]) => groups);

const pages = ['.', 'docs'].flatMap(folder =>
  readdirSync(join(root, folder))
    .filter(name => name.endsWith('.md'))
    .map(name => join(folder, name)),
);

const proseOf = page => read(page).replace(/^```.*?^```/gms, '');

const anchorsOf = page =>
  captures(proseOf(page), /^#+ (.+)$/gm).map(([heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );

const linksOf = page =>
  captures(proseOf(page), /(?:\]\(|src=")(?!https?:)([^)"#]*)#?([^)"]*)/g).map(
    ([path, anchor]) => ({
      page,
      target: path ? join(dirname(page), path) : page,
      anchor,
    }),
  );

const resolves = ({ target, anchor }) =>
  existsSync(join(root, target)) &&
  (!anchor || anchorsOf(target).includes(anchor));

const hasTest = ([file, name]) => {
  const source = read(`${file}.test.js`).replaceAll("\\'", "'");
  return [...'\'"`'].some(quote => source.includes(quote + name + quote));
};

test('every link in the docs leads to a file and a heading that exist', () => {
  assert.deepEqual(
    pages.flatMap(linksOf).filter(link => !resolves(link)),
    [],
  );
});

test('the README leads to every page of the docs', () => {
  const listed = linksOf('README.md').map(({ target }) => target);
  assert.deepEqual(
    pages.filter(page => page.startsWith('docs') && !listed.includes(page)),
    [],
  );
});

test('every test that the test map names exists', () => {
  const map = read('docs/test-map.md');
  const named = captures(map, /\| `([^`]+)` \| ([^|]+) \|$/gm);

  assert.equal(named.length, map.match(/^\| (?!What \||---)/gm).length);
  assert.deepEqual(
    named.filter(row => !hasTest(row)),
    [],
  );
});

test('the example template is sound, with the example bands', () => {
  const [template, riskBands] = captures(
    read('docs/templates.md'),
    /^```json\n(.*?)^```/gms,
  ).map(([json]) => JSON.parse(json));

  assert.deepEqual(checkTemplate({ ...template, riskBands }), []);
});
