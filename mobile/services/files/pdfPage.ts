import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { LocalFile } from '@/lib/files';
import type { PdfPageCommand } from '@/pdf-viewer/protocol';

/** A multiple of 4, so that each part is valid base64 by itself. */
const PART_LENGTH = 2 ** 20;

/** Copies the bundled page out of the app's package, where a WebView cannot reach it. */
export async function pdfPageUri(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(require('@/pdf-viewer/dist/pdf-viewer.html')).downloadAsync();
  return localUri ?? uri;
}

/** The page gets the document by message, and so needs no right to read the app's files. */
export async function postDocument(
  { uri }: LocalFile,
  password: string | undefined,
  post: (command: PdfPageCommand) => void,
): Promise<void> {
  const base64 = await new File(uri).base64();
  for (let start = 0; start < base64.length; start += PART_LENGTH) {
    post({ type: 'part', data: base64.slice(start, start + PART_LENGTH) });
  }
  post({ type: 'show', password });
}
