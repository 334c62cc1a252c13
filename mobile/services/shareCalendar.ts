import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { CALENDARS } from './files/types';

export async function shareCalendar(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, CALENDARS, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
