// A reminder is read days after it is written, on a lock screen. So every time has its date and names its clock.
import { MINUTE_MS, inJapan, isAbroad, readClock, toInstant, type RosterContext, type Step } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { fullDate, joinFacts, momentLabel, waitLabel, zoneLabel } from './format';
import { cityName, placeWithCode } from './placeText';
import { callsKey, type ComingDuty, type DutyVersion } from './reminders';
import { callsPhrase, stepLabel } from './stepText';

/** The clock of the place itself, whichever zone the person has chosen. In Japan it is called JST. */
const ownMode = (calls: Step[], context: RosterContext) =>
  calls.some((call) => isAbroad(call, context)) ? 'LCL' : 'JST';

function readyLabel(t: TFunction, ready: Step, context: RosterContext): string {
  const city = ready.airport && cityName(t, ready.airport, context);
  const zone = zoneLabel(t, { ...ready, airport: city }, ownMode([ready], context));
  return stepLabel(t, ready, `${readClock(ready, 'LCL').time} ${zone}`);
}

function pendingLine(
  t: TFunction,
  lead: DutyVersion,
  other: DutyVersion | undefined,
  phrase: (calls: Step[]) => string,
) {
  if (!other) return t(lead.isProposed ? 'reminders.added' : 'reminders.removed');
  if (callsKey(lead) === callsKey(other)) return t('reminders.altered');
  return t(other.isProposed ? 'reminders.staffAsk' : 'reminders.approvedWas', { calls: phrase(other.calls) });
}

interface Occasion {
  dueMs: number;
  syncedAt: number;
  /** Later duties have no reminder yet. */
  isLast: boolean;
}

/** It leads with the first version that is still ahead when it comes. It never names a hotel, which strangers must not read. */
export function reminderText(
  t: TFunction,
  { versions, isPending }: ComingDuty,
  { dueMs, syncedAt, isLast }: Occasion,
  context: RosterContext,
) {
  const lead = versions.reduce((earlier, later) => (earlier.duty.ready.epochMs > dueMs ? earlier : later));
  const other = versions.find((version) => version !== lead);
  const { ready, day } = lead.duty;
  const { date } = readClock(ready, 'LCL');
  const phrase = (calls: Step[]) => callsPhrase(t, calls, { mode: ownMode(calls, context), date });
  const laterCalls = lead.calls.slice(1);
  // A pick-up is from a hotel or home, and not from the airport.
  const place = ready.kind !== 'pickup' && ready.airport && placeWithCode(t, ready.airport, context);
  const venue = ready.kind !== 'pickup' && day.jobs[0]?.place;
  const call = readyLabel(t, ready, context);
  const isUnapproved = lead.isProposed && (!other || callsKey(other) !== callsKey(lead));
  const lines = [
    joinFacts([fullDate(t, date), venue, place, day.dutyCode]),
    laterCalls.length > 0 && t('next.then', { calls: phrase(laterCalls) }),
    isPending && pendingLine(t, lead, other, phrase),
    t('reminders.asOf', {
      time: momentLabel(t, inJapan(toInstant(syncedAt)), 'JST'),
      age: waitLabel(t, Math.round((dueMs - syncedAt) / MINUTE_MS)),
    }),
    isLast && t('reminders.last'),
  ];
  return { title: isUnapproved ? t('reminders.unapproved', { call }) : call, body: joinFacts(lines, '\n') };
}
