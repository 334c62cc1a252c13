import {
  inJapan,
  isOverdue,
  mostUrgentFirst,
  readClock,
  rosterContext,
  type CodeDefinition,
  type CrewRecord,
  type ScheduleChange,
} from '@crewsched/core';
import type { Client } from './client';
import { counted, csvRow, print, remark } from './output';

function inJst(instant: string): string {
  const { date, time } = readClock(inJapan(instant), 'JST');
  return `${date} ${time}`;
}

export async function listUnapproved(office: Client) {
  const [changes, crew, codes] = await Promise.all([
    office.get<ScheduleChange[]>('/changes?status=PENDING'),
    office.get<CrewRecord[]>('/crew'),
    office.get<CodeDefinition[]>('/codes'),
  ]);
  const names = new Map(crew.map(({ id, displayName }) => [id, displayName]));
  // Urgency is judged as the app judges it, and does not depend on a person's base.
  const context = rosterContext('', codes);

  print(csvRow(['account', 'name', 'change', 'from', 'to', 'issued_jst', 'issued_by', 'respond_by_jst', 'overdue']));
  for (const change of mostUrgentFirst(changes, context)) {
    const { userId, id, fromDate, toDate, issuedAt, issuedBy, respondBy } = change;
    const deadline = respondBy ? inJst(respondBy) : '';
    const overdue = isOverdue(change, Date.now(), context) ? 'yes' : 'no';
    print(
      csvRow([userId, names.get(userId) ?? '', id, fromDate, toDate, inJst(issuedAt), issuedBy, deadline, overdue]),
    );
  }
  remark(`${counted(changes.length, 'change')} not approved.`);
}
