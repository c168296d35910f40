import { createInstance } from 'i18next';
import { access } from './en/access';
import { bookmarks } from './en/bookmarks';
import { common } from './en/common';
import { failures } from './en/failures';
import { gallery } from './en/gallery';
import { labels } from './en/labels';
import { legal } from './en/legal';
import { pictures } from './en/pictures';
import { records } from './en/records';
import { search } from './en/search';
import { servers } from './en/servers';
import { settings } from './en/settings';
import { types } from './en/types';

const translation = {
  access,
  bookmarks,
  common,
  failures,
  gallery,
  labels,
  legal,
  pictures,
  records,
  search,
  servers,
  settings,
  types,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Messages are drawn as native text, never as HTML.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useTranslation`. */
export const t = i18n.t;
