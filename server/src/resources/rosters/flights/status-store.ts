import type { FlightStatus, StatusReport } from '@crewsched/core';
import { inBatches } from '../../../platform/database/batches';
import type { Queries, Trx } from '../../../platform/database/database';
import { offsetAt } from '../../../platform/zones/offsets';

export interface StoredStatus {
  report: StatusReport;
  /** Kept, as a job keeps its zones, in case the place is later removed. */
  diversionZone: string | null;
  /** The last one that crew were alerted to. */
  alerted?: StatusReport;
}

/** By flight key. */
export async function readStatuses(db: Queries, keys: string[]): Promise<Map<string, StoredStatus>> {
  const found = new Map<string, StoredStatus>();
  for (const batch of inBatches(keys)) {
    for (const row of await db.selectFrom('flight_statuses').selectAll().where('flight_key', 'in', batch).execute()) {
      found.set(row.flight_key, {
        report: JSON.parse(row.json) as StatusReport,
        diversionZone: row.diversion_zone,
        alerted: row.alerted_json === null ? undefined : (JSON.parse(row.alerted_json) as StatusReport),
      });
    }
  }
  return found;
}

export const findStatus = async (db: Queries, key: string) => (await readStatuses(db, [key])).get(key);

export async function writeStatus(trx: Trx, key: string, { report, diversionZone, alerted }: StoredStatus) {
  const values = {
    json: JSON.stringify(report),
    diversion_zone: diversionZone,
    alerted_json: alerted ? JSON.stringify(alerted) : null,
  };
  await trx
    .insertInto('flight_statuses')
    .values({ flight_key: key, ...values })
    .onConflict((conflict) => conflict.column('flight_key').doUpdateSet(values))
    .execute();
}

/** As crew get it, with the offsets of the leg that it is shown on. */
export function statusBetween(
  { report, diversionZone }: StoredStatus,
  departureZone: string | undefined,
  arrivalZone: string | undefined,
): FlightStatus {
  const offsetOf = (zone: string | undefined, utc: string | null) => (zone && utc ? offsetAt(zone, utc) : null);
  return {
    ...report,
    departureOffsetMin: offsetOf(departureZone, report.atdUtc ?? report.etdUtc),
    arrivalOffsetMin: offsetOf(diversionZone ?? arrivalZone, report.ataUtc ?? report.etaUtc),
  };
}
