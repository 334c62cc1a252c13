import type { TextType } from './types';

/** Browsers' share sheets refuse .ics files, so the file is downloaded. */
export async function shareText(name: string, mimeType: TextType, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.click();
}
