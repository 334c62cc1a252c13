import { i18n } from '@/lib/i18n';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flatten(value, `${prefix}${key}.`),
  );
const english = new Map(flatten(en));
const japanese = new Map(flatten(ja));
const JAPANESE_LETTER = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

/** The product's specification gives these word for word. */
const FIXED_WORDING = [
  'Activation code invalid or expired',
  'No duties in this period',
  'No explanation available',
  'Approve',
  'Ask staff',
  'Inquire',
  'New chat',
  'Too many attempts',
  'Replaced by newer change',
  'Change pending',
  'Connection required',
  'File too large (max 20 MB)',
  'No notices found',
  'No messages',
  'Alerts off',
];

test.each(FIXED_WORDING)('"%s" is there word for word, and in Japanese', (wording) => {
  const [key] = [...english].find(([, text]) => text === wording) ?? [];
  expect(japanese.get(key!)).toMatch(JAPANESE_LETTER);
});

test('so is the offline banner', () => {
  function banner(language: string) {
    const t = i18n.getFixedT(language);
    return t('sync.lastUpdated', { cause: t('sync.unreachable'), time: '13:18' });
  }
  expect(banner('en')).toBe('Offline – last updated 13:18');
  expect(banner('ja')).toMatch(/^オフライン.*13:18/);
});

test('both languages have the same keys, with the same blanks to fill', () => {
  const blanks = (texts: Map<string, string>) =>
    Object.fromEntries([...texts].map(([key, text]) => [key, new Set(text.match(/\{\{\w+\}\}/g))]));
  expect(blanks(japanese)).toEqual(blanks(english));
});
