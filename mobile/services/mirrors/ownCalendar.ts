// Finds, makes and removes the one calendar that the app writes to.
import {
  CalendarAccessLevel,
  EntityTypes,
  SourceType,
  createCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  type ExpoCalendar,
  type Source,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { palettes } from '@/theme';
import { keyOfEntry, listEntries } from './calendarEntries';

/** The calendar is found by these after a reinstall, so they follow neither the language nor the app's name. */
const TITLE = 'Crew Schedule';
const ANDROID_NAME = 'crewsched';

/** Two people may share an iCloud account, and either may have a "Crew Schedule" of their own. */
export const calendarTitleFor = (userId: string) => (Platform.OS === 'ios' ? `${TITLE} (${userId})` : TITLE);

/** With no type, iOS asks for access to its Reminders app as well. */
const writableCalendars = async () =>
  (await getCalendars(EntityTypes.EVENT)).filter((calendar) => calendar.allowsModifications);

/** Android gives a deleted calendar's id to the next one made, so an id proves nothing there. */
const isOwn = (own: { title: string; id?: string }) => (calendar: ExpoCalendar) =>
  Platform.OS === 'android'
    ? calendar.name === ANDROID_NAME && calendar.source.isLocalAccount
    : calendar.id === own.id || calendar.title === own.title;

export const isOnPhone = ({ isLocalAccount, type }: Source) => isLocalAccount === true || type === SourceType.LOCAL;

/** What the person has put into it is theirs, and keeps the calendar in being. */
async function discard(calendar: ExpoCalendar) {
  const entries = await listEntries(calendar);
  if (entries.every(keyOfEntry)) return calendar.delete();
  for (const entry of entries.filter(keyOfEntry)) await entry.delete();
}

/** Rejects if the person has withdrawn permission. */
export async function removeOwnCalendar(): Promise<void> {
  const { ownCalendar } = usePreferences.getState();
  if (!ownCalendar) return;
  // With write-only access, iOS would list no calendar of ours, as if it were gone.
  if (!(await getCalendarPermissions()).granted) throw new Error('No permission to remove the calendar');
  for (const calendar of (await writableCalendars()).filter(isOwn(ownCalendar))) await discard(calendar);
  usePreferences.setState({ ownCalendar: undefined });
}

function remember(title: string, calendar?: ExpoCalendar) {
  const { ownCalendar } = usePreferences.getState();
  if (!ownCalendar || ownCalendar.id !== calendar?.id)
    usePreferences.setState({ ownCalendar: { title, id: calendar?.id } });
}

export async function findOwnCalendar(title: string): Promise<ExpoCalendar | undefined> {
  // The last person's, which could not be removed when they signed out.
  if (usePreferences.getState().ownCalendar?.title !== title) await removeOwnCalendar();
  const own = usePreferences.getState().ownCalendar ?? { title };
  const [calendar, ...twins] = (await writableCalendars()).filter(isOwn(own));
  if (calendar) remember(title, calendar);
  // Two devices on one account can each make it before they hear of the other's.
  for (const twin of twins) await discard(twin);
  return calendar;
}

/** On the phone where possible. An iPhone that syncs calendars with an account hides any that is on the phone itself. */
export async function homeForCalendar(): Promise<Source> {
  if (Platform.OS === 'android') return { isLocalAccount: true, name: TITLE, type: SourceType.LOCAL };
  const sources = (await writableCalendars()).map(({ source }) => source);
  // iCloud comes next, since some other accounts refuse a new calendar.
  return sources.find(isOnPhone) ?? sources.find(({ name }) => name === 'iCloud') ?? getDefaultCalendarSync().source;
}

export async function createOwnCalendar(title: string, source: Source): Promise<ExpoCalendar> {
  remember(title);
  const calendar = await createCalendar({
    title,
    color: palettes.light.accent.ink,
    ...(Platform.OS === 'android'
      ? { source, name: ANDROID_NAME, ownerAccount: source.name, accessLevel: CalendarAccessLevel.OWNER }
      : { sourceId: source.id, entityType: EntityTypes.EVENT }),
  });
  remember(title, calendar);
  return calendar;
}
