import { uuid } from 'expo-modules-core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSessionEnd } from './session';

// ical-generator calls crypto.randomUUID even for an event that has an id, and Hermes has no crypto.
globalThis.crypto ??= { randomUUID: uuid.v4 } as Crypto;

const exportsFolder = () => new Directory(Paths.cache, 'calendars');

onSessionEnd(() => exportsFolder().exists && exportsFolder().delete());

export async function shareCalendar(name: string, text: string): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
