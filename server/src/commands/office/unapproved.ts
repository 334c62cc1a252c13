import {
  inJapan,
  isOverdue,
  mostUrgentFirst,
  onBothSides,
  readClock,
  rosterContext,
  type CodeDefinition,
  type CrewRecord,
  type ScheduleChange,
} from '@crewsched/core';
import type { Client } from './client';
import { counted, csvRow, print, remark } from './output';

const PAGE_SIZE = 200;

function inJst(instant: string): string {
  const { date, time } = readClock(inJapan(instant), 'JST');
  return `${date} ${time}`;
}

/** A change can hold a month twice over, and its urgency needs only its first date. */
const withFirstDateOnly = (change: ScheduleChange): ScheduleChange => ({
  ...change,
  ...onBothSides((side) => change[side].filter(({ date }) => date === change.fromDate)),
});

async function readPending(office: Client): Promise<ScheduleChange[]> {
  const changes: ScheduleChange[] = [];
  for (;;) {
    const last = changes.at(-1);
    const page = await office.get<ScheduleChange[]>(
      `/changes?status=PENDING&limit=${PAGE_SIZE}${last ? `&before=${last.id}` : ''}`,
    );
    changes.push(...page.map(withFirstDateOnly));
    if (page.length < PAGE_SIZE) return changes;
  }
}

export async function listUnapproved(office: Client) {
  const [changes, crew, codes] = await Promise.all([
    readPending(office),
    office.get<CrewRecord[]>('/crew'),
    office.get<CodeDefinition[]>('/codes'),
  ]);
  const names = new Map(crew.map(({ id, displayName }) => [id, displayName]));
  // Urgency is judged as the app judges it, and does not depend on a person's base.
  const context = rosterContext(codes);

  print(csvRow(['account', 'name', 'change', 'from', 'to', 'issued_jst', 'issued_by', 'respond_by_jst', 'overdue']));
  for (const change of mostUrgentFirst(changes, Date.now(), context)) {
    const { userId, id, fromDate, toDate, issuedAt, issuedBy, respondBy } = change;
    const deadline = respondBy ? inJst(respondBy) : '';
    const overdue = isOverdue(change, Date.now(), context) ? 'yes' : 'no';
    print(
      csvRow([userId, names.get(userId) ?? '', id, fromDate, toDate, inJst(issuedAt), issuedBy, deadline, overdue]),
    );
  }
  remark(`${counted(changes.length, 'change')} not approved.`);
}
