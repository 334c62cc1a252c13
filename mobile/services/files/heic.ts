import { MAX_ATTACHMENT_BYTES, nameForType } from '@crewsched/core';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedFile } from '@/lib/files';
import { logError } from '@/lib/logError';

/** Keeps small print in a photographed document sharp. */
const JPEG_QUALITY = 0.85;

/** Bytes 4 to 11 of the file: the container's mark, then its brand. */
const HEIC_MARK = /^ftyp(hei[cxms]|hev[cxms]|mif1|msf1)$/;

/** Goes by the content, since Android's photo picker copies a HEIC under a .jpeg name. */
function isHeic(uri: string): boolean {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return HEIC_MARK.test(String.fromCharCode(...handle.readBytes(12).subarray(4)));
  } finally {
    handle.close();
  }
}

async function saveAsJpeg(uri: string): Promise<string> {
  // A decoded photo takes 50 MB or more, which is too much to leave to the garbage collector.
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

/**
 * Turns a HEIC into a JPEG, which staff can open on any computer. It stays a HEIC, which the server takes too, if the
 * phone cannot decode it or the JPEG would be too large to send.
 */
export async function convertHeic(file: PickedFile): Promise<PickedFile> {
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES || !isHeic(file.uri)) return file;
  const original = { ...file, name: nameForType(file.name, 'image/heic'), mimeType: 'image/heic' };
  const uri = await saveAsJpeg(file.uri).catch(logError);
  if (!uri) return original;
  const jpeg = {
    uri,
    name: nameForType(file.name, 'image/jpeg'),
    mimeType: 'image/jpeg',
    sizeBytes: new File(uri).size,
  };
  return jpeg.sizeBytes > MAX_ATTACHMENT_BYTES ? original : jpeg;
}
