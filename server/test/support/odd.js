import fc from 'fast-check';

export const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  'constructor',
  '../x',
  '💥'.repeat(200),
  "'; --",
  't',
  'ann',
  'van',
  'ticket:\0',
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:59:59-23:59',
  '2027-06-30T23:59:60Z',
];

export const odd = fc.oneof(
  fc.constantFrom(
    ...ODD_TEXT,
    null,
    0,
    -1,
    1.5,
    1e308,
    2 ** 53,
    true,
    [],
    {},
    [null],
    ['\0'],
    [[]],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsIn(value) {
  const children = Object.entries(
    typeof value === 'object' ? (value ?? {}) : {},
  );
  return [
    [],
    ...children.flatMap(([key, child]) =>
      pathsIn(child).map(path => [key, ...path]),
    ),
  ];
}

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAt(value[key], rest, replacement);
  return copy;
}

/** A valid value with one part, at any depth, made odd: this gets past the first check. */
export const spoilt = make =>
  fc
    .tuple(fc.constantFrom(...pathsIn(make())), odd)
    .map(([path, replacement]) => replaceAt(make(), path, replacement));
