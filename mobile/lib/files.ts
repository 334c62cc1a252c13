import { ATTACHMENT_TYPES, MAX_ATTACHMENT_BYTES, type Attachment } from '@crewsched/core';
import type { TFunction } from 'i18next';

/** A file on this device. A browser cannot read one back by its URI, so there it also carries its content. */
export interface LocalFile {
  uri: string;
  blob?: Blob;
}

export type FileFacts = Pick<Attachment, 'name' | 'mimeType' | 'sizeBytes'>;

export type PickedFile = LocalFile & FileFacts;

export const isImage = ({ mimeType }: { mimeType: string }) => mimeType.startsWith('image/');

/** Why a file cannot be sent, if it cannot. The server checks again, by content. */
export function objectionTo(t: TFunction, { mimeType, sizeBytes }: PickedFile): string | undefined {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) return t('files.tooLarge');
  if (!ATTACHMENT_TYPES.some((type) => type === mimeType)) return t('files.wrongType');
}

export function sizeLabel(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
