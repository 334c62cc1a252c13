// A whole file's rosters, from when they are checked until they are sent.
import { daysBetween } from '@crewsched/core';
import { setImmediate } from 'node:timers/promises';
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { remark } from './output';
import { datingWith, type RowDating } from './range-edges';
import type { PersonRoster } from './readers/person-roster';
import { quote } from './readers/problems';
import { readRosters, type RosterFileOptions } from './readers/read-roster';
import { ROSTER_TABLE } from './readers/roster-columns';
import type { ServerLists } from './readers/roster-rows';
import { readTableFile } from './table-file';

export interface CheckedRoster {
  /** How many dates its range holds. */
  dates: number;
  open(): PersonRoster;
}

/** Each result holds on to a whole chunk. */
const PACKING = { level: constants.Z_BEST_SPEED, chunkSize: 2048 };

/** As objects, a month for 10,000 people takes hundreds of megabytes. Compressed, it takes about twenty. */
function packed(roster: PersonRoster): CheckedRoster {
  const bytes = deflateRawSync(JSON.stringify(roster), PACKING);
  return {
    dates: daysBetween(roster.from, roster.to) + 1,
    open: () => JSON.parse(inflateRawSync(bytes).toString()) as PersonRoster,
  };
}

export async function checkRosterFile(
  file: string,
  options: RosterFileOptions & { sheet?: string },
  airline: ServerLists,
) {
  const table = await readTableFile(file, ROSTER_TABLE, options.sheet);
  for (const { heading, column } of table.lookalikes) {
    remark(`If ${quote(heading)} is the ${column} that crew should see, call it "${column}".`);
  }
  const rosters: CheckedRoster[] = [];
  let dating: RowDating = { times: options.times, countsBack: false, leavesRowDates: false };
  for (const roster of readRosters(table, options, airline)) {
    dating = datingWith(dating, roster);
    rosters.push(packed(roster));
    // Or a connection that the server closes meanwhile would go unnoticed, and be used for the first call.
    await setImmediate();
  }
  return { rosters, dating };
}
