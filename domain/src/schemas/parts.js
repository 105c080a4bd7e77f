// The pieces that records' JSON Schemas are made of. A schema says what shape a
// record has; the rules that it must keep are the domain's checks.

const ONE_LINE = '^[^\\p{Cc}\\p{Cs}]*$';

export const line = maxLength => ({
  type: 'string',
  minLength: 1,
  maxLength,
  pattern: ONE_LINE,
});

export const id = line(200);
export const name = {
  type: 'string',
  minLength: 1,
  maxLength: 2000,
  pattern: '\\S',
};
export const text = { type: 'string', maxLength: 50000 };
export const flag = { type: 'boolean' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const instant = { type: 'string', format: 'date-time' };
export const date = { type: 'string', format: 'date' };
export const latitude = { type: 'number', minimum: -90, maximum: 90 };
export const longitude = { type: 'number', minimum: -180, maximum: 180 };
export const ordinal = { type: 'integer', minimum: 1 };
export const mime = {
  type: 'string',
  maxLength: 200,
  pattern: '^[\\w.+-]+/[\\w.+-]+(;[ -~]*)?$',
};

export const oneOf = values => ({ type: 'string', enum: values });

export const listOf = (items, maxItems = 1000) => ({
  type: 'array',
  maxItems,
  items,
});

// A list that the server makes, which needs no limit.
export const all = items => ({ type: 'array', items });

export const orElse = (schema, fallback) => ({ ...schema, default: fallback });

export const shape = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});
