import {createInstance} from 'i18next';
import type {LocaleInfo} from '../types/services';
import {en} from './en';
import {es} from './es';
import {createFormats} from './formats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(locale: LocaleInfo) {
  const lng = /^es\b/.test(locale.languageTag) ? 'es' : 'en';
  const i18n = createInstance({
    lng,
    resources: {[lng]: {translation: lng === 'es' ? es : en}},
    initAsync: false,
    // Nothing is ever drawn as HTML.
    interpolation: {escapeValue: false},
  });
  i18n.init();
  // i18next's own number format follows the text's language, not the phone's locale.
  const {count} = createFormats(locale);
  i18n.services.formatter?.add('tally', value => count(value));
  return i18n;
}
