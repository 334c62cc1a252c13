/** Each matches what stands before a space that must not end a line. */
const TIES = [
  // Tue 9 Feb
  /\b[A-Z][a-z]{2}(?= \d)|\d(?= [A-Z][a-z]{2}\b)/,
  // 15 h 20 min
  /\d(?= (?:d|h|min)\b)|\b[dh](?= \d)/,
  // 18:35 −1 JST
  /\d(?= (?:[+−]\d|JST|UTC))/,
  // JFK time
  /\b(?:[A-Z]{3}|local)(?= time\b)/,
];

const TIED_SPACE = new RegExp(`(${TIES.map(({ source }) => source).join('|')}) `, 'g');

/** Keeps each date, length and time on one line. A line that begins "9: 07:00" or "−1" is easily misread. */
export const unbroken = (text: string) => text.replace(TIED_SPACE, '$1\u00a0');
