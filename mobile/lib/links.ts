export const isSecureLink = (url: string) => URL.canParse(url) && new URL(url).protocol === 'https:';

export const hostOf = (url: string) => new URL(url).host;

/** ASCII only, since Japanese goes on after an address with no space. */
const ADDRESS = /https:\/\/[\w\-.~:/?#@!$&'()*+,;=%]+/gi;
const SENTENCE_MARKS = ".,:;!?'(";

/** Leaves out the marks that end the sentence, and any bracket that was opened before the address. */
function trimAddress(found: string): string {
  let strayBrackets = found.split(')').length - found.split('(').length;
  const last = [...found].findLastIndex(
    (mark) => !SENTENCE_MARKS.includes(mark) && !(mark === ')' && strayBrackets-- > 0),
  );
  return found.slice(0, last + 1);
}

/** Joined, the parts are the text. */
export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  const parts = [];
  let reached = 0;
  for (const { 0: found, index } of text.matchAll(ADDRESS)) {
    const url = trimAddress(found);
    if (!url.includes('.') || !isSecureLink(url)) continue;
    parts.push({ text: text.slice(reached, index), isLink: false }, { text: url, isLink: true });
    reached = index + url.length;
  }
  return [...parts, { text: text.slice(reached), isLink: false }];
}
