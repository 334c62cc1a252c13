import {
  MAX_RANGE_DAYS,
  SETTLED_CHANGES_KEPT,
  firstKeptMonth,
  keptFlightDates,
  monthOf,
  monthRange,
  type SyncReply,
} from '@crewsched/core';
import type { Queries } from '../../platform/database/database';
import { readDocumentJson } from '../../platform/database/documents';
import { jsonObject } from '../../platform/http/replies';
import type { Session } from '../../platform/session';
import { readCrewUser } from '../accounts/crew';
import { readOwnPlaces } from '../places/own-places';
import { holidaysAround } from '../reference/holidays';
import { listChangesById, listLatestChanges } from '../rosters/changes/lists';
import { ownLinks } from '../rosters/flights/links';
import { listFlights, listOwnFlights } from '../rosters/flights/lists';
import { rangesOf } from '../rosters/ranges';
import { listDays } from '../rosters/store';
import { readAlteration, type Alteration } from './alterations';
import { cursorAt, formatCursor, parseCursor, type Cursor } from './cursor';

/** Each is JSON already, so that stored rows pass through unparsed. */
type Parts = { [Name in keyof SyncReply]?: string };

/** Past either of these, a whole sync is the shorter. */
const MAX_DELTA_DATES = MAX_RANGE_DAYS;
const MAX_DELTA_CHANGES = 3 * SETTLED_CHANGES_KEPT;

const isWorthADelta = ({ dates, changeIds }: Alteration) =>
  dates.length <= MAX_DELTA_DATES && changeIds.length <= MAX_DELTA_CHANGES;

async function readWhole(
  db: Queries,
  { id, accountId }: Session,
  today: string,
): Promise<Required<Omit<Parts, 'cursor'>>> {
  const me = await readCrewUser(db, id);
  const lastDate = me.publishedThrough && me.publishedThrough > today ? me.publishedThrough : today;
  const ranges = [{ from: monthRange(firstKeptMonth(today)).from, to: monthRange(monthOf(lastDate)).to }];
  return {
    whole: 'true',
    me: JSON.stringify(me),
    codes: await readDocumentJson(db, 'codes'),
    places: JSON.stringify(await readOwnPlaces(db, accountId)),
    holidays: holidaysAround(today).json,
    contacts: await readDocumentJson(db, 'contacts'),
    ranges: JSON.stringify(ranges),
    days: await listDays(db, accountId, ranges),
    changes: await listLatestChanges(db, accountId, SETTLED_CHANGES_KEPT),
    flights: await listOwnFlights(db, accountId, keptFlightDates(today)),
  };
}

async function readDelta(
  db: Queries,
  { id, accountId }: Session,
  held: Cursor,
  present: Cursor,
  alteration: Alteration,
): Promise<Parts> {
  const { dates, changeIds, documents } = alteration;
  const differs = (part: keyof Cursor) => held[part] !== present[part];
  const parts: Parts = {};
  if (documents.includes('me') || differs('hourLimits')) parts.me = JSON.stringify(await readCrewUser(db, id));
  if (differs('codes')) parts.codes = await readDocumentJson(db, 'codes');
  if (documents.includes('places') || differs('places') || differs('airports')) {
    parts.places = JSON.stringify(await readOwnPlaces(db, accountId));
  }
  if (differs('holidays')) parts.holidays = holidaysAround(present.today).json;
  if (differs('contacts')) parts.contacts = await readDocumentJson(db, 'contacts');
  if (dates.length > 0) {
    const ranges = rangesOf(dates);
    parts.ranges = JSON.stringify(ranges);
    parts.days = await listDays(db, accountId, ranges);
  }
  if (changeIds.length > 0) parts.changes = await listChangesById(db, accountId, changeIds);

  const alteredKeys = new Set(alteration.flightKeys);
  const heldThrough = keptFlightDates(held.today).to;
  const links = await ownLinks(db, accountId, keptFlightDates(present.today)).select(['date', 'flight_key']).execute();
  const unseen = links.filter((link) => link.date > heldThrough || alteredKeys.has(link.flight_key));
  if (unseen.length > 0) {
    const flights = await listFlights(
      db,
      unseen.map((link) => link.flight_key),
    );
    // A job may name a flight that the office has sent no record of.
    if (flights !== '[]') parts.flights = flights;
  }
  return parts;
}

/** `db` must be a snapshot, or days and pending changes could come from different moments. */
export async function readSyncReply(db: Queries, session: Session, since: string, now: number): Promise<string> {
  const stored = await db
    .selectFrom(['crew', 'document_versions'])
    .select('revision')
    .selectAll('document_versions')
    .where('id', '=', session.accountId)
    .executeTakeFirstOrThrow();
  const present = cursorAt(now, stored);
  const cursor = JSON.stringify(formatCursor(present));
  const held = parseCursor(since);
  // If the clock has been set back, the phone may have dropped dates that it should now keep.
  if (held && held.today <= present.today) {
    const alteration = await readAlteration(db, session.accountId, held.revision, present.revision);
    if (alteration && isWorthADelta(alteration)) {
      return jsonObject({ cursor, ...(await readDelta(db, session, held, present, alteration)) });
    }
  }
  return jsonObject({ cursor, ...(await readWhole(db, session, present.today)) });
}
