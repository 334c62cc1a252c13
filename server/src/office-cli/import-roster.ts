import {
  inRange,
  type CodeDefinition,
  type CrewRecord,
  type RosterInput,
  type RosterOutcome,
  type RosterPreview,
} from '@crewsched/core';
import { RosterInput as RosterSchema } from '@crewsched/core/contract';
import type { PersonRoster } from '../import/person-roster';
import { Problems, Refusal } from '../import/problems';
import { splitRange } from '../import/ranges';
import { readRosters, type RosterFileOptions } from '../import/read-roster';
import { ROSTER_TABLE } from '../import/roster-rows';
import { loadAirportZones } from '../zones/airports';
import { crewPath, type Client } from './client';
import { counted, forEachWithProgress, print } from './output';
import { ZONE_MODE, describePreview } from './preview';
import { settleEdges } from './range-edges';
import { readTableFile } from './table-file';

export interface ImportOptions
  extends RosterFileOptions, Pick<RosterInput, 'issuedBy' | 'desk' | 'reason' | 'respondBy'> {
  sheet?: string;
  dryRun?: boolean;
}

const requestsFor = (roster: PersonRoster, { issuedBy, desk, reason, respondBy }: ImportOptions): RosterInput[] =>
  splitRange(roster).map((range) => ({
    ...range,
    days: roster.days.filter(({ date }) => inRange(date, range)),
    issuedBy,
    desk,
    reason,
    respondBy,
  }));

/** The API's own rules have the last word, so that it never refuses one person after others were sent. */
function checkRequests(rosters: PersonRoster[], options: ImportOptions) {
  const problems = new Problems();
  for (const roster of rosters) {
    for (const request of requestsFor(roster, options)) {
      const [issue] = RosterSchema.safeParse(request).error?.issues ?? [];
      if (!issue) continue;
      const [field, index] = issue.path;
      const day =
        field === 'days' ? request.days[Number(index)] : field === 'to' ? request.days.at(-1) : request.days[0];
      problems.add(roster.lines.get(day?.date ?? '') ?? 0, `${String(issue.path.at(-1))} ${issue.message}`);
    }
  }
  problems.throwIfAny();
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
  const [crew, codes, zones] = await Promise.all([
    office.get<CrewRecord[]>('/crew'),
    office.get<CodeDefinition[]>('/codes'),
    loadAirportZones(),
  ]);
  const rosters = readRosters(await readTableFile(file, ROSTER_TABLE, options.sheet), options, { crew, codes, zones });
  checkRequests(rosters, options);

  const totals = { people: 0, published: 0, changes: 0, superseded: 0 };
  async function send(roster: PersonRoster): Promise<string[]> {
    const { id, displayName } = roster.person;
    const path = `${crewPath(id)}/roster`;
    const lines = [];
    for (const request of requestsFor(await settleEdges(office, roster, options.times), options)) {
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
    );
  });
  const summary = `${counted(totals.people, 'person', 'people')}: ${counted(totals.published, 'day')} published, ${counted(totals.changes, 'change')} to approve, ${totals.superseded} superseded.`;
  print(options.dryRun ? `Dry run, so nothing was stored. It would give, for ${summary}` : summary);
}
