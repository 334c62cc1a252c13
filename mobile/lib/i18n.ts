import { createInstance, type ParseKeys } from 'i18next';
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
});

const templates = new Map<string, string>();

/** i18next finds each template, and its plural form, once. Its full path for every call took a third of a redraw. */
export const t = ((key: ParseKeys, values?: Record<string, string | number | undefined>) => {
  const count = values?.count as number | undefined;
  const name = `${i18n.language} ${key} ${count}`;
  const template = templates.get(name) ?? i18n.t(key, { count, skipInterpolation: true });
  templates.set(name, template);
  return values ? template.replace(/{{(\w+)}}/g, (_, field: string) => String(values[field] ?? '')) : template;
}) as typeof i18n.t;

export const currentLanguage = () => i18n.language as Language;
