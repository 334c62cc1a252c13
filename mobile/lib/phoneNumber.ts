const FEWEST_DIGITS = 6;
const MOST_DIGITS = 15;

/** Digits, with the dashes, dots, spaces and brackets that people put among them. */
const TYPED_NUMBER = /\+?(?:\d|\(\+?\d+\))(?:[\d .\-‐–—−ー]|\(\d+\))*/g;

/**
 * The first number in what the office typed, as a link. Only its digits go in, so that text cannot dial a service code.
 * The (0) of "+44 (0)20 …" is left out when calling from abroad.
 */
export function dialLink(text: string): string | undefined {
  const number = (text.normalize('NFKC').match(TYPED_NUMBER) ?? [])
    .map((typed) => (typed.includes('+') ? typed.replace('(0)', '') : typed).replace(/[^\d+]/g, ''))
    .find((digits) => digits.length >= FEWEST_DIGITS);
  return number && number.replace('+', '').length <= MOST_DIGITS ? `tel:${number}` : undefined;
}
