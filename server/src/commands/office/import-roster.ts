import {
  addDays,
  inRange,
  type CodeDefinition,
  type CrewRecord,
  type DutyDay,
  type PlaceInput,
  type RosterInput,
  type RosterOutcome,
  type RosterPreview,
} from '@crewsched/core';
import { RosterInput as RosterSchema } from '@crewsched/core/contract';
import { placeFinder } from '../../platform/places/directory';
import { crewPath, readSentRoster, type Client } from './client';
import { counted, forEachWithProgress, print, remark } from './output';
import { ZONE_MODE, describePreview } from './preview';
import { rowDatingOf, settleEdges, type SettledRoster } from './range-edges';
import type { PersonRoster } from './readers/person-roster';
import { Refusal, quote } from './readers/problems';
import { splitRange } from './readers/ranges';
import { readRosters, type RosterFileOptions } from './readers/read-roster';
import { ROSTER_TABLE } from './readers/roster-columns';
import { withStoredFreeDays } from './readers/stored-free-days';
import { readTableFile } from './table-file';

export interface ImportOptions
  extends RosterFileOptions, Pick<RosterInput, 'issuedBy' | 'desk' | 'reason' | 'respondBy'> {
  sheet?: string;
  dryRun?: boolean;
}

const requestsFor = (roster: SettledRoster, { issuedBy, desk, reason, respondBy }: ImportOptions): RosterInput[] =>
  splitRange(roster).map((range) => ({
    ...range,
    days: roster.days.filter(({ date }) => inRange(date, range)),
    issuedBy,
    desk,
    reason,
    respondBy,
  }));

/** Reaches a date past each end, where a duty of the file's own rows may lie. */
async function readStoredDays(office: Client, { person, from, to }: PersonRoster): Promise<DutyDay[]> {
  const ranges = splitRange({ from: addDays(from, -1), to: addDays(to, 1) });
  return (await Promise.all(ranges.map((range) => readSentRoster(office, person.id, range)))).flat();
}

function checkOptions(options: ImportOptions) {
  const { shape } = RosterSchema;
  for (const name of ['from', 'to', 'issuedBy', 'desk', 'reason', 'respondBy'] as const) {
    const [issue] = shape[name].optional().safeParse(options[name]).error?.issues ?? [];
    if (issue) throw new Refusal(`--${name.replace('By', '-by')}: ${issue.message}`);
  }
  if (options.from && options.to && options.to < options.from) throw new Refusal('--to is before --from');
}

export async function importRoster(office: Client, file: string, options: ImportOptions): Promise<void> {
  checkOptions(options);
  const [crew, codes, findPlace] = await Promise.all([
    office.get<CrewRecord[]>('/crew'),
    office.get<CodeDefinition[]>('/codes'),
    office.get<PlaceInput[]>('/places').then(placeFinder),
  ]);
  const table = await readTableFile(file, ROSTER_TABLE, options.sheet);
  for (const { heading, column } of table.lookalikes) {
    remark(`If ${quote(heading)} is the ${column} that crew should see, call it "${column}".`);
  }
  const rosters = readRosters(table, options, { crew, codes, findPlace });
  const dating = rowDatingOf(rosters, options.times);

  const totals = { people: 0, published: 0, changes: 0, superseded: 0 };
  async function send(roster: PersonRoster): Promise<string[]> {
    const { id, displayName } = roster.person;
    const path = `${crewPath(id)}/roster`;
    const lines = [];
    const stored = await readStoredDays(office, roster);
    const settled = settleEdges(withStoredFreeDays(roster, stored), stored, dating, codes);
    for (const request of requestsFor(settled, options)) {
      const preview = options.dryRun ? await office.put<RosterPreview>(`${path}?dryRun=true`, request) : undefined;
      const { published, changeId, superseded } = preview ?? (await office.put<RosterOutcome>(path, request));
      totals.published += published;
      totals.superseded += superseded.length;
      if (changeId ?? preview?.change) totals.changes++;
      if (preview) lines.push(...describePreview(preview, options.times));
      if (changeId) lines.push(`${id}: change ${changeId} awaits approval`);
    }
    totals.people++;
    if (!options.dryRun) return lines;
    return [
      `${id} ${displayName}, ${roster.from} to ${roster.to}`,
      ...(lines.length > 0 ? lines : ['  Nothing new.']),
      '',
    ];
  }

  if (options.dryRun) print(`Dates are JST, and times are ${ZONE_MODE[options.times]}, as the app would show them.\n`);
  await forEachWithProgress(options.dryRun ? 'Previewed' : 'Sent', rosters, send).catch((error: Error) => {
    throw new Refusal(
      `${error.message}\nStopped after ${totals.people} of ${counted(rosters.length, 'person', 'people')}. It is safe to run the same command again.`,
      { cause: error },
    );
  });
  const summary = `${counted(totals.people, 'person', 'people')}: ${counted(totals.published, 'day')} published, ${counted(totals.changes, 'change')} to approve, ${totals.superseded} superseded.`;
  print(options.dryRun ? `Dry run, so nothing was stored. It would give, for ${summary}` : summary);
}
