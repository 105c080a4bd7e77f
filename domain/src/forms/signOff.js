import { found } from '../problems.js';

export const CUSTOMER_NAME_FIELD = {
  key: 'customerName',
  label: 'Customer name',
  type: 'text',
  required: true,
};

export const CUSTOMER_SIGNATURE_FIELD = {
  key: 'signature',
  label: 'Customer signature',
  type: 'signature',
  required: true,
};

const withFreeKey = (field, fields) =>
  fields.some(({ key }) => key === field.key)
    ? withFreeKey({ ...field, key: `${field.key}_` }, fields)
    : field;

// A sign-off always names the customer and takes a signature, whatever its author left out.
export const withSignOffFields = template => {
  if (template.kind !== 'sign_off') return template;
  const { fields } = template;
  const missing = found(
    !fields.some(({ key }) => key === CUSTOMER_NAME_FIELD.key) &&
      CUSTOMER_NAME_FIELD,
    !fields.some(({ type, required }) => type === 'signature' && required) &&
      withFreeKey(CUSTOMER_SIGNATURE_FIELD, fields),
  );
  return { ...template, fields: [...fields, ...missing] };
};
