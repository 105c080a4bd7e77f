import { weakMapMemoize } from '@reduxjs/toolkit';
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

const fixedT = weakMapMemoize((language, namespace, keyPrefix) => {
  const t = i18n.getFixedT(language, namespace, keyPrefix);
  const plainText = weakMapMemoize(t);
  return (key, values) => (values ? t(key, values) : plainText(key));
});

/**
 * The instance for `useTranslation`. The words never change, so each plain one
 * is looked up once. It has no properties of its own, as that hook copies them all at each mount.
 */
export const screensI18n = Object.create(
  Object.assign(Object.create(i18n), {
    getFixedT: (language, namespace, keyPrefix) =>
      fixedT(language, namespace, keyPrefix),
  }),
);
