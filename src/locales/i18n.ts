import i18n from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: {...english}}},
  // React shows every value as text, so escaping would only print entities.
  interpolation: {escapeValue: false},
  initAsync: false,
});
