import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { groupThousands } from '#domain/text';
import { fault, invalid } from './errors.js';

// Stops at the first error, so that a huge bad body costs little.
const ajv = new Ajv({
  strict: false,
  strictNumbers: true,
  validateSchema: false,
  verbose: true,
});
addFormats(ajv, ['date']);

const ISO_INSTANT =
  /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const AS_STORED = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:\d\d\.\d{3}Z$/;
const isDate = addFormats.get('date').validate;
const isInstant = text =>
  isDate(ISO_INSTANT.exec(text)?.[1] ?? '') && !Number.isNaN(Date.parse(text));
ajv.addFormat('date-time', isInstant);

const TYPE_NAMES = {
  string: 'text',
  number: 'a number',
  integer: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

const FORMAT_NAMES = {
  date: 'a real date, such as 2027-01-06',
  'date-time': 'an ISO 8601 time with its zone, such as 2027-01-06T09:00:00Z',
};

const WORDING = {
  required: () => 'is required',
  type: ({ type }) =>
    `must be ${[type]
      .flat()
      .map(each => TYPE_NAMES[each])
      .join(' or ')}`,
  format: ({ format }) => `must be ${FORMAT_NAMES[format]}`,
  enum: ({ allowedValues }) => `must be one of ${allowedValues.join(', ')}`,
  minimum: ({ limit }) => `must be ${limit} or more`,
  maximum: ({ limit }) => `must be ${limit} or less`,
  minLength: () => 'must not be empty',
  maxLength: ({ limit }) => `is limited to ${groupThousands(limit)} characters`,
  maxItems: ({ limit }) => `is limited to ${groupThousands(limit)} items`,
  pattern: (params, value) =>
    value.trim() ? 'is not valid' : 'must not be blank',
};

function toProblem({ instancePath, keyword, params, data }, root) {
  const path = `${root}${instancePath}/${params.missingProperty ?? ''}`;
  const field = path
    .replace(/\/(\d+)(?=\/)/g, '[$1]')
    .replace(/\/$/, '')
    .replaceAll('/', '.');
  return fault(field, `${field} ${WORDING[keyword](params, data)}`);
}

const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// Spreadsheets and typed clients send null or "" for what they do not have.
const isAbsent = (schema, value) =>
  value === undefined ||
  value === null ||
  (value === '' && Boolean(schema.format || schema.minLength));

/** Only the fields that the schema lists, with defaults, and instants in UTC. */
function tidy(schema, value) {
  if (typeof value === 'string') {
    const convert =
      schema.format === 'date-time' &&
      !AS_STORED.test(value) &&
      isInstant(value);
    return convert ? new Date(value).toISOString() : value;
  }
  if (Array.isArray(value)) {
    const skip = !schema.items || value.length > schema.maxItems;
    return skip ? value : value.map(item => tidy(schema.items, item));
  }
  const { properties, additionalProperties } = schema;
  if (!isObject(value) || !(properties ?? additionalProperties)) return value;
  const tidied = {};
  for (const key of Object.keys(properties ?? value)) {
    const property = properties?.[key] ?? additionalProperties;
    if (!isAbsent(property, value[key]))
      tidied[key] = tidy(property, value[key]);
    else if ('default' in property) tidied[key] = property.default;
  }
  return tidied;
}

/** The first problem with each field, so that one reply names all of them. */
function explain(schema, value, [firstError], name) {
  if (!schema.properties || !isObject(value))
    return [toProblem(firstError, name)];
  return Object.entries(schema.properties).flatMap(([key, property]) => {
    if (value[key] === undefined) {
      return schema.required?.includes(key)
        ? [fault(key, `${key} is required`)]
        : [];
    }
    const validate = ajv.compile(property);
    return validate(value[key]) ? [] : [toProblem(validate.errors[0], key)];
  });
}

/** A tidied copy of `input`, or a 422 that names each bad field. */
export function parse(schema, input, name = 'record') {
  const value = tidy(schema, input);
  const validate = ajv.compile(schema);
  if (validate(value)) return value;
  throw invalid(explain(schema, value, validate.errors, name));
}

export const validatorCompiler =
  ({ schema, httpPart }) =>
  input => {
    try {
      return { value: parse(schema, input, httpPart) };
    } catch (error) {
      return { error };
    }
  };
