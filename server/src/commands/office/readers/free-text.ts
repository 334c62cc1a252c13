// Words that crew read as the office wrote them.
import { DayInput, JobInput, LodgingInput } from '@crewsched/core/contract';
import type { ZodType } from 'zod';
import { cellReader, isDitto, readWith, tidy, yesOrNo } from './cells';
import type { TableRow } from './grid';
import { Refusal } from './problems';
import type { RosterColumn } from './roster-columns';
import type { Table } from './table';

/** Shift_JIS saves a character that it lacks as "?", and reads the ô of a Western file as a kanji. */
const GARBLED_NAME = /\?|[A-Za-z][\p{Script=Han}\uFF61-\uFF9F][a-z]/u;
/** What a spreadsheet makes of +81-3-5555-0100 and of 819055550100. */
const CALCULATED_PHONE = /^-\d+$|^[\d.,]+e\+\d+$/i;

const nameReader = (schema: ZodType<string>) => (written: string) => {
  if (GARBLED_NAME.test(written)) {
    throw new Refusal('seems to have lost characters when it was saved. Save the file as .xlsx or CSV UTF-8');
  }
  return readWith(schema, written);
};

function readHotel(written: string): string | undefined {
  const answer = yesOrNo(tidy(written));
  if (answer) throw new Refusal("is not a hotel's name. Give the name, or call the column something else");
  return answer === false ? undefined : nameReader(LodgingInput.shape.hotel)(written);
}

function readPhone(written: string): string {
  if (CALCULATED_PHONE.test(written)) {
    throw new Refusal('is a spreadsheet number. Format the column as text, and type it again');
  }
  return readWith(LodgingInput.shape.phone.unwrap().unwrap(), written.replace(/^'/, ''));
}

/** What each ditto mark in the column stands for, by line. */
function dittosIn({ headings, rows }: Table<RosterColumn>, column: RosterColumn) {
  const repeated = new Map<number, string | undefined>();
  let above: string | undefined;
  for (const row of column in headings ? rows : []) {
    const hasDitto = cellReader(row)(column, isDitto);
    if (hasDitto) repeated.set(row.line, above);
    else above = hasDitto === undefined ? undefined : row.cell(column);
  }
  return repeated;
}

export function createTextReaders(table: Table<RosterColumn>) {
  function textColumn(column: RosterColumn, read: (written: string) => string | undefined) {
    const repeated = dittosIn(table, column);
    return (row: TableRow<RosterColumn>) =>
      cellReader(row)(column, (tidied) => {
        const written = isDitto(tidied) ? repeated.get(row.line) : row.cell(column);
        if (written === undefined) throw new Refusal('has nothing above it to repeat');
        return read(written.trim().replace(/^="(.*)"$/s, '$1'));
      });
  }
  return {
    place: textColumn('place', nameReader(JobInput.shape.place.unwrap().unwrap())),
    hotel: textColumn('hotel', readHotel),
    phone: textColumn('hotel_phone', readPhone),
    address: textColumn('hotel_address', nameReader(LodgingInput.shape.address.unwrap().unwrap())),
    note: textColumn('note', (written) => readWith(DayInput.shape.note.unwrap().unwrap(), written)),
  };
}
