/** Browsers' share sheets refuse .ics files, so the file is downloaded. */
export async function shareCalendar(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  link.click();
}
