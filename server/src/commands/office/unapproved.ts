import {
  compareUrgency,
  csvRow,
  isOverdue,
  rosterContext,
  urgencyOf,
  type CodeDefinition,
  type CrewRecord,
  type OfficeChange,
} from '@crewsched/core';
import type { Client } from './client';
import { counted, inJst, print, remark } from './output';

const PAGE_SIZE = 200;

type Listed = OfficeChange & { name: string; isOverdue: boolean };

/** Scripts read these by position, so a new one goes last. */
const COLUMNS: Record<string, (change: Listed) => string> = {
  account: (change) => change.userId,
  name: (change) => change.name,
  change: (change) => change.id,
  from: (change) => change.fromDate,
  to: (change) => change.toDate,
  issued_jst: (change) => inJst(change.issuedAt),
  issued_by: (change) => change.issuedBy,
  respond_by_jst: (change) => inJst(change.respondBy),
  overdue: (change) => (change.isOverdue ? 'yes' : 'no'),
  seen_jst: (change) => inJst(change.seenAt),
  last_online_jst: (change) => inJst(change.lastOnlineAt),
};

/** A page at a time, since a change can hold a month twice over. */
async function* readPending(office: Client): AsyncGenerator<OfficeChange> {
  for (let before = ''; ;) {
    const page = await office.get<OfficeChange[]>(`/changes?status=PENDING&limit=${PAGE_SIZE}${before}`);
    yield* page;
    if (page.length < PAGE_SIZE) return;
    before = `&before=${page.at(-1)?.id}`;
  }
}

export async function listUnapproved(office: Client) {
  const [crew, codes] = await Promise.all([office.get<CrewRecord[]>('/crew'), office.get<CodeDefinition[]>('/codes')]);
  const names = new Map(crew.map(({ id, displayName }) => [id, displayName]));
  // Urgency is judged as the app judges it, and does not depend on a person's base.
  const context = rosterContext(codes);
  const now = Date.now();

  const rows = [];
  for await (const change of readPending(office)) {
    const listed = { ...change, name: names.get(change.userId) ?? '', isOverdue: isOverdue(change, now, context) };
    const line = csvRow(Object.values(COLUMNS).map((cellOf) => cellOf(listed)));
    rows.push({ line, ...urgencyOf(change, now, context) });
  }
  print(csvRow(Object.keys(COLUMNS)));
  for (const { line } of rows.sort(compareUrgency)) print(line);
  remark(`${counted(rows.length, 'change')} not approved.`);
}
