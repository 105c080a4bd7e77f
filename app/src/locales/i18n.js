import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { namespaces } from './en-GB';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-GB',
  load: 'currentOnly',
  fallbackLng: false,
  resources: { 'en-GB': namespaces },
  ns: Object.keys(namespaces),
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // Values go into Text components, never into markup.
  interpolation: { escapeValue: false },
});
