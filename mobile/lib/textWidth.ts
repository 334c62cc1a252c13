/** Arrows and Japanese, but not the minus of a day marker. */
const WIDE_LETTER = /[^\n -\u218f−]/;

const letterEms = (letter: string) => (WIDE_LETTER.test(letter) ? 1.02 : /[A-Z]/.test(letter) ? 0.72 : 0.53);

/** A text's width in ems, a little on the wide side. Measuring it would cost a second layout before the first paint. */
export const emsOf = (text: string) => [...text].reduce((ems, letter) => ems + letterEms(letter), 0);
