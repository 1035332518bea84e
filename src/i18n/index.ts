import {createInstance} from 'i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Nothing here becomes HTML. Escaped, the voice would say "King&#39;s Road".
  interpolation: {escapeValue: false},
});
i18n.init();

/** For the core. Screens get the same strings from react-i18next. */
export const t = i18n.t;
