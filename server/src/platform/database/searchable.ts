// The copy of a notice's or a message's words that a search reads. To alter it takes a migration.
import type { Message, Notice } from '@crewsched/core';

const KATAKANA_TO_HIRAGANA = 'ぁ'.charCodeAt(0) - 'ァ'.charCodeAt(0);

const JAPANESE = String.raw`[\p{scx=Han}\p{scx=Hiragana}]`;
const SPACE_IN_JAPANESE = new RegExp(`(?<=${JAPANESE}) | (?=${JAPANESE})`, 'gu');

/** Without what keyboards differ in: case, width, accents, the kind of kana, and curly quotes and dashes. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐–—−]/g, '-')
    .replaceAll('〜', '~')
    .replace(/[\s・]+/g, ' ');

export const searchWords = (typed: string) => [...new Set(fold(typed).split(' '))].filter(Boolean);

/** Japanese may or may not put a space between two words, as in a name. No search word runs from one part into the next. */
const searchable = (...parts: (string | null | undefined)[]) =>
  parts.flatMap((part) => (part ? fold(part).replace(SPACE_IN_JAPANESE, '') : [])).join('\n');

export const searchableNotice = ({ senderName, title, body, attachments }: Omit<Notice, 'read' | 'revision'>) => ({
  folded_sender: searchable(senderName),
  folded_text: searchable(title, body, ...attachments.map(({ name }) => name)),
});

export const searchableMessage = ({ text, attachment }: Message) => ({
  folded_text: searchable(text, attachment?.name),
});
