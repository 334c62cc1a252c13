// A whole file's rosters, from when they are checked until they are sent.
import { daysBetween, sum } from '@crewsched/core';
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { inBatches } from './batches';
import { remark } from './output';
import { datingWith, type RowDating } from './range-edges';
import type { PersonRoster } from './readers/person-roster';
import { quote } from './readers/problems';
import { readRosters, type RosterFileOptions } from './readers/read-roster';
import { ROSTER_TABLE } from './readers/roster-columns';
import type { ServerLists } from './readers/roster-rows';
import { readTableFile } from './table-file';

export interface RosterBatch {
  people: number;
  open(): PersonRoster[];
}

/** A month for about 50 people, which keeps each call and its reply small. */
const BATCH_LIMITS = [
  { most: 200, sizeOf: () => 1 },
  { most: 1600, sizeOf: ({ from, to }: PersonRoster) => daysBetween(from, to) + 1 },
];

/** As objects, a month for 10,000 people takes hundreds of megabytes. Compressed, it takes about ten. */
function packed(rosters: PersonRoster[]): RosterBatch {
  const bytes = deflateRawSync(JSON.stringify(rosters), { level: constants.Z_BEST_SPEED });
  return { people: rosters.length, open: () => JSON.parse(inflateRawSync(bytes).toString()) as PersonRoster[] };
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
  const batches: RosterBatch[] = [];
  let dating: RowDating = { times: options.times, countsBack: false, leavesRowDates: false };
  for (const rosters of inBatches(readRosters(table, options, airline), BATCH_LIMITS)) {
    dating = rosters.reduce(datingWith, dating);
    batches.push(packed(rosters));
  }
  return { batches, dating, people: sum(batches.map(({ people }) => people)) };
}
