import { CUSTOMER_NAME_FIELD, CUSTOMER_SIGNATURE_FIELD } from './signOff.js';
import { STARTER_ASSESSMENT } from './starterAssessment.js';
import { CHECK_RESULTS, ODOMETER_FIELD } from './vehicleCheck.js';

export const STARTER_SIGN_OFF = {
  id: 'sign-off',
  name: 'Sign-off',
  kind: 'sign_off',
  fields: [
    {
      key: 'workDone',
      label: 'Work carried out',
      type: 'text',
      required: false,
    },
    {
      key: 'photos',
      label: 'Photos of the work',
      type: 'photo',
      required: false,
    },
    {
      key: 'video',
      label: 'Video',
      type: 'video',
      required: false,
      maxItems: 1,
    },
    CUSTOMER_NAME_FIELD,
    CUSTOMER_SIGNATURE_FIELD,
  ],
};

const CHECK_ITEMS = {
  tyres: 'Tyres and wheels',
  lights: 'Lights and indicators',
  brakes: 'Brakes and steering',
  glass: 'Windscreen, wipers and mirrors',
  fluids: 'Oil, coolant and screenwash',
  cab: 'Seat belts, horn and warning lights',
  load: 'Bodywork, doors and load',
};

export const STARTER_VEHICLE_CHECK = {
  id: 'vehicle-check',
  name: 'Vehicle check',
  kind: 'vehicle_check',
  fields: [
    ODOMETER_FIELD,
    ...Object.entries(CHECK_ITEMS).map(([key, label]) => ({
      key,
      label,
      type: 'single',
      required: true,
      options: CHECK_RESULTS,
    })),
  ],
};

export const STARTER_TEMPLATES = [
  STARTER_ASSESSMENT,
  STARTER_SIGN_OFF,
  STARTER_VEHICLE_CHECK,
];
