import {
  addDays,
  countDates,
  inRange,
  type CodeDefinition,
  type CrewRecord,
  type PlaceInput,
  type RosterInput,
} from '@crewsched/core';
import type { PersonRosterResult } from '@crewsched/core/contract';
import { batchesWithin } from '../../platform/batching';
import { placeFinder } from '../../platform/places/directory';
import { ENTRIES, readSentRosters, sendRosters } from './bulk-calls';
import type { Client } from './client';
import { counted, countedPeople, forEachWithProgress, print, remark } from './output';
import { ZONE_MODE, describePreview } from './preview';
import { settleEdges, type SettledRoster } from './range-edges';
import type { PersonRoster } from './readers/person-roster';
import { Refusal, quote } from './readers/problems';
import { splitRange } from './readers/ranges';
import { checkRosters, type CheckedRoster, type RosterFileOptions } from './readers/read-roster';
import { ROSTER_TABLE } from './readers/roster-columns';
import { withStoredFreeDays } from './readers/stored-free-days';
import { checkRosterFlags } from './roster-flags';
import { readTableFile } from './table-file';

export interface ImportOptions
  extends RosterFileOptions, Pick<RosterInput, 'issuedBy' | 'desk' | 'reason' | 'respondBy'> {
  sheet?: string;
  dryRun?: boolean;
}

/** A month for about 50 people, which keeps each call and its reply small. */
const BATCH = { most: 1600, sizeOf: countDates };
/** The command makes one ready while the server stores the other. */
const BATCHES_AT_ONCE = 2;

const requestsFor = (accountId: string, roster: SettledRoster, { issuedBy, desk, reason, respondBy }: ImportOptions) =>
  splitRange(roster).map((range) => ({
    accountId,
    ...range,
    days: roster.days.filter(({ date }) => inRange(date, range)),
    issuedBy,
    desk,
    reason,
    respondBy,
  }));

/** They reach a date past each end, where a duty of the file's own rows may lie. */
const rangesToRead = ({ person, from, to }: PersonRoster) =>
  splitRange({ from: addDays(from, -1), to: addDays(to, 1) }).map((range) => ({ accountId: person.id, ...range }));

export async function importRoster(office: Client, file: string, options: ImportOptions): Promise<void> {
  checkRosterFlags(options);
  const [crew, codes, findPlace] = await Promise.all([
    office.get<CrewRecord[]>('/crew'),
    office.get<CodeDefinition[]>('/codes'),
    office.get<PlaceInput[]>('/places').then(placeFinder),
  ]);
  const table = await readTableFile(file, ROSTER_TABLE, options.sheet);
  for (const { heading, column } of table.lookalikes) {
    remark(`If ${quote(heading)} is the ${column} that crew should see, call it "${column}".`);
  }
  const { rosters: checked, dating } = await checkRosters(table, options, { crew, codes, findPlace });

  const totals = { people: 0, published: 0, changes: 0, superseded: 0 };
  const refusals: string[] = [];

  /** Counts one person's results, and gives the lines to print for them. */
  function report({ person: { id, displayName }, from, to }: PersonRoster, results: PersonRosterResult[]): string[] {
    const lines: string[] = [];
    for (const result of results) {
      if ('error' in result) {
        refusals.push(`The server refused the roster of ${id} ${displayName}: ${result.error.message}`);
        continue;
      }
      const preview = 'publishedDays' in result ? result : undefined;
      totals.published += result.published;
      totals.superseded += result.superseded.length;
      if (result.changeId ?? preview?.change) totals.changes++;
      if (preview) lines.push(...describePreview(preview, options.times));
      if (result.changeId) lines.push(`${id}: change ${result.changeId} awaits approval`);
    }
    const isRefused = results.some((result) => 'error' in result);
    if (!isRefused) totals.people++;
    if (!options.dryRun) return lines;
    if (isRefused) lines.push('  Refused by the server.');
    return [`${id} ${displayName}, ${from} to ${to}`, ...(lines.length > 0 ? lines : ['  Nothing new.']), ''];
  }

  async function send(batch: CheckedRoster[]): Promise<string[]> {
    const rosters = batch.flatMap(({ read }) => read() ?? []);
    const storedDaysOf = await readSentRosters(office, rosters.flatMap(rangesToRead));
    const requests = rosters.flatMap((roster) => {
      const stored = storedDaysOf(roster.person.id);
      const settled = settleEdges(withStoredFreeDays(roster, stored), stored, dating, codes);
      return requestsFor(roster.person.id, settled, options);
    });
    const resultsOf = await sendRosters(office, requests, options.dryRun);
    return rosters.flatMap((roster) => report(roster, resultsOf(roster.person.id)));
  }

  if (options.dryRun) print(`Dates are JST, and times are ${ZONE_MODE[options.times]}, as the app would show them.\n`);
  const batches = batchesWithin(checked, [BATCH, ENTRIES]);
  const pace = { atOnce: BATCHES_AT_ONCE, sizeOf: (batch: CheckedRoster[]) => batch.length };
  await forEachWithProgress(options.dryRun ? 'Previewed' : 'Sent', batches, send, pace).catch((error: Error) => {
    const stopped = `Stopped after ${totals.people} of ${countedPeople(checked.length)}. It is safe to run the same command again.`;
    throw new Refusal([...refusals, error.message, stopped].join('\n'), { cause: error });
  });
  const summary = `${countedPeople(totals.people)}: ${counted(totals.published, 'day')} published, ${counted(totals.changes, 'change')} to approve, ${totals.superseded} superseded.`;
  print(options.dryRun ? `Dry run, so nothing was stored. It would give, for ${summary}` : summary);
  if (refusals.length > 0) throw new Refusal(refusals.sort().join('\n'));
}
