import type { LocalFile, PickedFile } from '@/lib/files';

export interface UploadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface DeviceFiles {
  sizeOf(file: LocalFile): number;
  /** Resolves with the reply whatever its status, and rejects when there is none. */
  upload(url: string, file: PickedFile, options: UploadOptions): Promise<{ status: number; body: string }>;
  find(name: string, sizeBytes: number): LocalFile | null;
  store(name: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string): LocalFile;
  /** Removes downloads, the pickers' copies and cached images. */
  clear(): Promise<void>;
}

/** The cache folder of exported files. Released apps made it under this name, and sign-out must clear theirs too. */
export const EXPORTS = 'calendars';

export type TextType = 'text/calendar' | 'text/csv';
