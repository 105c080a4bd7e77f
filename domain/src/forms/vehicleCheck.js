import { groupThousands } from '../text.js';
import { found, problem } from '../problems.js';

export const CHECK_RESULTS = ['pass', 'fail', 'advisory'];

export const ODOMETER_FIELD = {
  key: 'odometer',
  label: 'Odometer (miles)',
  type: 'number',
  required: true,
  min: 0,
};

const resultOf = answer =>
  typeof answer === 'string' ? answer.toLowerCase() : undefined;

export const isCheckItem = field =>
  field.type === 'single' &&
  field.options.length === CHECK_RESULTS.length &&
  field.options.every(option => CHECK_RESULTS.includes(resultOf(option)));

export const failedItems = (template, values) =>
  template.fields.filter(
    field =>
      template.kind === 'vehicle_check' &&
      isCheckItem(field) &&
      resultOf(values[field.key]) === 'fail',
  );

export const hasFailedItem = (template, values) =>
  failedItems(template, values).length > 0;

// A fail must be described and photographed; an advisory may be.
const evidenceFields = ({ key, label, section }, answer) => {
  if (!['fail', 'advisory'].includes(resultOf(answer))) return [];
  const required = resultOf(answer) === 'fail';
  return [
    {
      key: `${key}.note`,
      label: `${label}: what is wrong`,
      type: 'text',
      required,
      section,
    },
    {
      key: `${key}.photos`,
      label: `${label}: photos`,
      type: 'photo',
      required,
      section,
    },
  ];
};

// A vehicle check's shown fields, with the odometer first and each item's evidence after it.
export const withVehicleFields = (fields, values) => {
  const ownOdometer = fields.find(field => field.key === ODOMETER_FIELD.key);
  const itemKeys = new Set(fields.filter(isCheckItem).map(field => field.key));
  const isEvidence = ({ key }) =>
    itemKeys.has(/^(.*)\.(?:note|photos)$/.exec(key)?.[1]);
  return [
    {
      ...ODOMETER_FIELD,
      section: fields[0]?.section,
      ...ownOdometer,
      required: true,
    },
    ...fields
      .filter(field => field !== ownOdometer && !isEvidence(field))
      .flatMap(field =>
        itemKeys.has(field.key)
          ? [field, ...evidenceFields(field, values[field.key])]
          : [field],
      ),
  ];
};

export const isOdometerBehind = (values, vehicle) =>
  values.odometer < vehicle.lastOdometer;

// The phone's check. The server stores and flags a low reading, since the van may have moved meanwhile.
export const checkOdometer = (values, vehicle) =>
  found(
    isOdometerBehind(values, vehicle) &&
      problem('odometer_too_low', 'odometer', {
        last: groupThousands(vehicle.lastOdometer),
      }),
  );
