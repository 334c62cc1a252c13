import { createInstance } from 'i18next';
import en from '@/locales/en.json';
import ja from '@/locales/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ja';

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja satisfies typeof en } },
  lng: 'en',
  initAsync: false,
  // React renders text as text, so escaping here would only show entities.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

export const currentLanguage = () => i18n.language as Language;
