// Keeps the system's scheduled notifications equal to the coming duties.
import { monthOf } from '@crewsched/core';
import checksum from '@emotion/hash';
import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { routes } from '@/constants/routes';
import { callsKey, comingDuties, reminderDueMs, type ComingDuty } from '@/lib/reminders';
import { reminderText } from '@/lib/reminderText';
import { daysOfMonth } from '@/lib/roster';
import { selectContext } from '@/lib/rosterViews';
import { trueNow, useClock } from '@/stores/clock';
import { usePreferences } from '@/stores/preferences';
import { canNotify, openChannel } from '../push/channels';
import { localDataOf, type LocalData } from '../push/localNotifications';
import { createMirror, type MirrorSource } from './mirror';

type ReminderStatus = { kind: 'set'; dueTimes: number[] } | { kind: 'refused' };

const CHANNEL_ID = 'reminders';

/** iOS keeps 64 for an app, and drops the rest without a word. */
const MOST_REMINDERS = 60;

/** One that is nearer could be past when the system gets it, which iOS refuses and Android drops. */
const SHORTEST_NOTICE_MS = 10_000;

const PREFIX = 'reminder/';

/** It alters with any time or place in the reminder. So a reminder is still true if some duty has its identifier. */
function identifierOf({ date, versions, isPending }: ComingDuty): string {
  const facts = [isPending, ...versions.map((version) => [version.isProposed, callsKey(version)])];
  return `${PREFIX}${date}/${checksum(facts.join())}`;
}

const isReminder = ({ identifier }: Notifications.NotificationRequest) => identifier.startsWith(PREFIX);

/** Takes away the reminders, scheduled or already shown, that `isKept` refuses. Gives the scheduled ones that are left. */
async function keepOnly(isKept: (identifier: string) => boolean) {
  const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).filter(isReminder);
  const unwanted = (requests: Notifications.NotificationRequest[]) =>
    requests.map(({ identifier }) => identifier).filter((identifier) => !isKept(identifier));
  await Promise.all(unwanted(scheduled).map(Notifications.cancelScheduledNotificationAsync));
  const shown = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request).filter(isReminder);
  await Promise.all(unwanted(shown).map(Notifications.dismissNotificationAsync));
  return new Map(scheduled.flatMap(({ identifier, content }) => (isKept(identifier) ? [[identifier, content]] : [])));
}

const openReminderChannel = (t: TFunction) =>
  openChannel(CHANNEL_ID, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });

const schedule = (
  identifier: string,
  text: { title: string; body: string },
  data: Required<LocalData>,
  skewMs: number,
) =>
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...text, data, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // The system goes by the phone's clock, which may be wrong.
      date: data.dueMs - skewMs,
      channelId: CHANNEL_ID,
    },
  });

async function write({ t, roster, syncedAt, overtaken }: MirrorSource): Promise<ReminderStatus> {
  const duties = new Map(comingDuties(roster, trueNow()).map((duty) => [identifierOf(duty), duty]));
  const isBeyondCopy = (identifier: string) => !daysOfMonth(roster, monthOf(identifier.slice(PREFIX.length)));
  // First, and even with no permission, which can come back while the app is closed. No reminder is better than a wrong one.
  const held = await keepOnly((identifier) => duties.has(identifier) || isBeyondCopy(identifier));
  await openReminderChannel(t);
  if (!(await canNotify(CHANNEL_ID))) return { kind: 'refused' };

  const { reminderLeadMin, clockSkewMs } = usePreferences.getState();
  const soonestMs = trueNow() + SHORTEST_NOTICE_MS;
  const heldDueMsOf = (identifier: string) => localDataOf(held.get(identifier)?.data).dueMs;

  /** With no `duty`, the reminder is left as it is. One that is due may still be on its way: Android can be late. */
  function planFor(identifier: string): { identifier: string; dueMs: number; duty?: ComingDuty }[] {
    const heldDueMs = heldDueMsOf(identifier);
    const duty = heldDueMs && heldDueMs < soonestMs ? undefined : duties.get(identifier);
    const dueMs = duty && reminderDueMs(duty, reminderLeadMin, soonestMs);
    if (dueMs) return [{ identifier, dueMs, duty }];
    return heldDueMs ? [{ identifier, dueMs: heldDueMs }] : [];
  }
  const plans = [...new Set([...duties.keys(), ...held.keys()])].flatMap(planFor).sort((a, b) => a.dueMs - b.dueMs);
  const surplus = plans.splice(MOST_REMINDERS);
  for (const { identifier } of surplus) {
    if (held.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  const { guessedSkewMs } = useClock.getState();
  for (const { identifier, dueMs, duty } of plans) {
    if (!duty || overtaken.aborted) continue;
    const isLast = surplus.length > 0 && identifier === plans.at(-1)?.identifier;
    const text = reminderText(t, duty, { dueMs, syncedAt, isLast }, selectContext(roster));
    const isUnaltered = held.get(identifier)?.body === text.body && heldDueMsOf(identifier) === dueMs;
    // While the time is a guess, one that was set when it was known is better left. Otherwise even these are set again:
    // the clock may have moved, and after a force stop Android lists reminders whose alarms it has dropped.
    if (isUnaltered && guessedSkewMs !== null) continue;
    await schedule(identifier, text, { route: routes.scheduleAt(duty.date), dueMs }, guessedSkewMs ?? clockSkewMs);
  }
  return { kind: 'set', dueTimes: plans.map(({ dueMs }) => dueMs) };
}

export const reminders = createMirror({
  name: 'reminders',
  choices: ['reminderLeadMin', 'clockSkewMs'],
  askPermission: (t) => openReminderChannel(t).then(() => Notifications.requestPermissionsAsync()),
  write,
  erase: () => keepOnly(() => false),
});

export const announceRemindersStopped = (t: TFunction) =>
  Notifications.scheduleNotificationAsync({
    content: { title: t('reminders.stopped'), body: t('reminders.stoppedHint'), sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
