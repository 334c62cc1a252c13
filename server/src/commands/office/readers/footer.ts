// Tells a footnote or a total from a row of the table. Only what says that it is one counts, so that a row with a
// mistake in it is refused and never passed over.
import { isSpreadsheetError } from './cells';

const TOTAL = /^[[(【]?(?:(?:grand |sub-?)?totals?\b(?: [a-z]+){0,2}|総?合 ?計|[総小]?計)[\])】]? ?:? ?(.*)$/i;
/** Not days or months, which an hour limit's row holds. */
const FIGURE = /^(-|\(?\d[\d,.]*(:\d\d){0,2} ?(h|hrs?|hours?|rows?|records?|people|crew|[名人件行便]|時間)?\)?)?$/i;

/** Words must follow, since "*SBY" may be a code. */
const MARKED = /^([※*#†■●◆★・]|\(?注).*([a-z]{2}|[^ -~]{2})/;
const OPENING_WORDS =
  /^((notes?|n\.b|remarks?|source|printed|generated|exported|created|prepared|issued|(last )?updated|as of|(all )?times|end of)[.: ]|page \d|(備考|出典|出力|作成|印刷|発行|更新)[日者: ]|以上$)/i;
const SENTENCE = /^\p{L}[\p{L},']*( [\p{L},']+){3,}\.$|^[^ -~].*(。|です|ます|ください)$/u;
const RULE = /^[`=_~*-]{3,}$/;

/** Takes the row's tidied cells that are not empty. */
export function isTotal([label = '', ...figures]: string[]): boolean {
  const afterLabel = TOTAL.exec(label)?.[1];
  if (afterLabel === undefined) return false;
  return [afterLabel, ...figures].every((text) => FIGURE.test(text) || isSpreadsheetError(text));
}

/** Takes the row's tidied cells under the table's columns. A footnote stands in the first, or is a label and its value. */
export function isFootnote([first = '', second = '', ...rest]: string[]): boolean {
  if (rest.some(Boolean) || isSpreadsheetError(first)) return false;
  if (second) return /^[※*]$/.test(first) || (OPENING_WORDS.test(first) && /:$|日時?$/.test(first));
  return [MARKED, OPENING_WORDS, SENTENCE, RULE].some((pattern) => pattern.test(first));
}
