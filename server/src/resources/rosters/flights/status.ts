// Takes a flight's status to its record and to its crew. It is news: it raises no change and alters no version.
import { flightKey, groupBy, type DutyDay, type Job, type StatusReport } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import type { Trx } from '../../../platform/database/database';
import type { FindPlace } from '../../../platform/places/directory';
import { raiseAlert } from '../../push/alerts';
import { noteAlteration } from '../../sync/alterations';
import { getChangeRow, parseChange, updateChange } from '../changes/store';
import { withStatuses } from '../derived';
import { amendDate, notePlaces } from '../store';
import { noteOffsetsWritten } from '../zone-version';
import { APPROVED_ROSTER } from './links';
import type { OnFlight } from './locks';
import { deservesAlert } from './status-alerts';
import { findStatus, writeStatus, type StoredStatus } from './status-store';
import { showOnRecords } from './store';

/** Rewrites only the dates and pending changes that name the flight. Gives the person's jobs on it. */
async function showOnRoster(trx: Trx, { person, links }: OnFlight, key: string, status: StoredStatus) {
  const accountId = person.id;
  const show = (day: DutyDay) => withStatuses(day, new Map([[key, status]]));
  const days: DutyDay[] = [];
  for (const [changeId, dates] of groupBy(links, (link) => link.changeId)) {
    if (changeId === APPROVED_ROSTER) {
      for (const { date } of dates) days.push(...(await amendDate(trx, accountId, date, show)));
    } else {
      const change = parseChange(await getChangeRow(trx, accountId, changeId));
      await updateChange(trx, { ...change, before: change.before.map(show), after: change.after.map(show) });
      days.push(...change.before, ...change.after);
    }
  }
  noteAlteration(trx, accountId, { flightKeys: [key] });
  if (status.report.divertedTo) await notePlaces(trx, person, [status.report.divertedTo]);
  return days.flatMap(({ jobs }) => jobs).filter(({ flightId }) => flightId && flightKey(flightId) === key);
}

/** Gives the status that now stands, which is the stored one if that is newer. */
export async function saveStatus(
  trx: Trx,
  crew: OnFlight[],
  flightId: string,
  status: StoredStatus,
  findPlace: FindPlace,
): Promise<StatusReport> {
  const { report } = status;
  const key = flightKey(flightId);
  const stored = await findStatus(trx, key);
  if (stored && (report.asOf < stored.report.asOf || isDeepStrictEqual(report, stored.report))) return stored.report;

  await noteOffsetsWritten(trx);
  await showOnRecords(trx, key, status, findPlace);
  const jobsByPerson = new Map<string, Job[]>();
  for (const member of crew) jobsByPerson.set(member.person.id, await showOnRoster(trx, member, key, status));

  // Rosters may disagree about the schedule. A crew is alerted together, so that all of them were last told the same.
  const alerts = [...jobsByPerson.values()].flat().some((job) => deservesAlert(job, report, stored?.alerted, trx.now));
  await writeStatus(trx, key, { ...status, alerted: alerts ? report : stored?.alerted });
  if (!alerts) return report;
  for (const [accountId, [job]] of jobsByPerson) {
    raiseAlert(trx, { accountId }, { type: 'flight_status', targetId: job?.flightId ?? flightId });
  }
  return report;
}
