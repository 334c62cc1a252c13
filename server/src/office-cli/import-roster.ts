import {
  dateAt,
  inRange,
  jobStart,
  reportOf,
  type CodeDefinition,
  type CrewRecord,
  type RosterInput,
  type RosterOutcome,
  type RosterPreview,
} from '@crewsched/core';
import { RosterInput as RosterSchema } from '@crewsched/core/contract';
import { crewPath, readSentRoster, type Client } from './client';
import { counted, forEachWithProgress, print, remark } from './output';
import { readTableFile } from './table-file';
import { loadAirportZones } from '../zones/airports';
import { withoutEdge, type PersonRoster } from '../import/person-roster';
import { ZONE_MODE, describePreview } from './preview';
import { Problems, Refusal } from '../import/problems';
import { splitRange } from '../import/ranges';
import { readRosters, type RosterFileOptions, type TimeBasis } from '../import/read-roster';
import { ROSTER_TABLE } from '../import/roster-rows';

export interface ImportOptions
  extends RosterFileOptions, Pick<RosterInput, 'issuedBy' | 'desk' | 'reason' | 'respondBy'> {
  sheet?: string;
  dryRun?: boolean;
}

/** A duty abroad can fall on a JST date beyond its own file's rows. The file for those dates must not wipe it out. */
async function keepNeighbours(office: Client, roster: PersonRoster, times: TimeBasis): Promise<PersonRoster> {
  if (times === 'jst') return roster;
  let kept = roster;
  for (const date of new Set([roster.from, roster.to])) {
    if (roster.days.some((day) => day.date === date && day.jobs.length > 0)) continue;
    const [stored] = await readSentRoster(office, roster.person.id, { from: date, to: date });
    const [firstJob] = stored?.jobs ?? [];
    if (!stored || !firstJob) continue;
    const begins = reportOf(stored) ?? jobStart(firstJob);
    const localDate = dateAt(Date.parse(begins.utc), begins.offsetMin);
    if (localDate === date || inRange(localDate, roster.rowRange)) continue;
    remark(
      `${roster.person.id} keeps the duty on ${date}, which starts at ${firstJob.depAirport} on ${localDate}. To replace it, include ${localDate} in the file.`,
    );
    kept = withoutEdge(kept, date);
  }
  return kept;
}

const requestsFor = (roster: PersonRoster, { issuedBy, desk, reason, respondBy }: ImportOptions): RosterInput[] =>
  splitRange(roster).map((range) => {
    return {
      ...range,
      days: roster.days.filter(({ date }) => inRange(date, range)),
      issuedBy,
      desk,
      reason,
      respondBy,
    };
  });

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
    for (const request of requestsFor(await keepNeighbours(office, roster, options.times), options)) {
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
