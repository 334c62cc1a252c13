// Says which column a heading names.
import { tidy } from './cells';

export interface ColumnNames<Column extends string> {
  /** Each column's other names. Case, width, spaces, punctuation, a plural and a note in brackets do not matter. */
  columns: Record<Column, string[]>;
  /** For these a plural or a note in brackets does matter, so that "Note (internal)" is not shown to crew. */
  namedExactly?: Column[];
  /** Their names are at home in other headings, such as "Hotel code" and "Workplace", which are no misspellings. */
  commonWords?: Column[];
}

const MAX_HEADING_LENGTH = 80;
const MIN_LENGTH_FOR_LIKENESS = 4;
/** A shorter common word is one letter away from others, as "place" is from "plane". */
const MIN_LENGTH_FOR_SURE_SLIP = 6;

const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

function keysOf(heading: string) {
  const lowered = tidy(heading.slice(0, MAX_HEADING_LENGTH)).toLowerCase();
  const unbracketed = lettersOf(lowered.replace(/\(.*\)|\[.*\]/g, ''));
  return { exact: lettersOf(lowered), loose: unbracketed.replace(/(utc|jst|lcl|local)$/, '') };
}

/** "TOs" is not the plural of "to". */
const singularOf = (key: string) => (key.length > 3 ? key.replace(/ies$/, 'y').replace(/s$/, '') : key);

/** True where one letter added, dropped, changed or moved would make them the same. */
function isOneSlipFrom(heading: string, name: string): boolean {
  const lessOneLetter = (word: string) => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))];
  const variants = new Set(lessOneLetter(name));
  return lessOneLetter(heading).some((word) => variants.has(word));
}

export function headingReader<Column extends string>({
  columns,
  namedExactly = [],
  commonWords = [],
}: ColumnNames<Column>) {
  const all = Object.keys(columns) as Column[];
  const byName = (match: 'exact' | 'loose') =>
    new Map(
      all
        .filter((column) => namedExactly.includes(column) === (match === 'exact'))
        .flatMap((column) => [column, ...columns[column]].map((name) => [keysOf(name)[match], column])),
    );
  const byExactName = byName('exact');
  const byLooseName = byName('loose');

  /** A plural counts only where nothing else names the column: beside "Flight", "Flights" is a count. */
  function columnsNamed(headings: string[]): (Column | undefined)[] {
    const keys = headings.map(keysOf);
    const named = keys.map(({ exact, loose }) => byExactName.get(exact) ?? byLooseName.get(loose));
    return keys.map(({ loose }, position) => {
      const asPlural = byLooseName.get(singularOf(loose));
      return named[position] ?? (asPlural && named.includes(asPlural) ? undefined : asPlural);
    });
  }

  /** The missing column that an unknown heading holds the name of, or is one slip from. */
  function resembledColumn(heading: string, present: (Column | undefined)[]) {
    const key = keysOf(heading).loose;
    const likenesses = all.flatMap((column) => {
      const name = keysOf(column).loose;
      if (present.includes(column) || name.length < MIN_LENGTH_FOR_LIKENESS) return [];
      const holdsName = key.includes(name);
      if (!holdsName && !isOneSlipFrom(key, name)) return [];
      const isSureSlip = !holdsName && name.length >= MIN_LENGTH_FOR_SURE_SLIP;
      return { column, isMisspelt: isSureSlip || !commonWords.includes(column) };
    });
    return likenesses.find(({ isMisspelt }) => isMisspelt) ?? likenesses.at(-1);
  }

  return { columnsNamed, resembledColumn };
}
