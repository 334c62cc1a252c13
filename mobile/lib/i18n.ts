import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { weakMapMemoize } from 'reselect';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ja';

/** Screens take `t` from `useTranslation` and hand it on. React Compiler would keep text made from this in the old language. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja satisfies typeof en } },
  lng: 'en',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const languageOf = weakMapMemoize((t: TFunction) => t('languageCode') as Language);
