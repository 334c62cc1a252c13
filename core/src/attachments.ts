import { ATTACHMENT_TYPES } from './inputs';

export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

const EXTENSIONS: Record<AttachmentType, [usual: string, ...others: string[]]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic', '.heif'],
  'application/pdf': ['.pdf'],
};

export const attachmentTypeOfName = (name: string) =>
  ATTACHMENT_TYPES.find((type) => EXTENSIONS[type].some((extension) => name.toLowerCase().endsWith(extension)));

/** A phone may turn IMG_1.HEIC into a JPEG and keep the name, and a name must never promise another kind of file. */
export function nameForType(name: string, type: AttachmentType): string {
  const namedType = attachmentTypeOfName(name);
  if (namedType === type) return name;
  return (namedType ? name.slice(0, name.lastIndexOf('.')) : name) + EXTENSIONS[type][0];
}
