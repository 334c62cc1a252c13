import type { LocalFile } from '@/lib/files';

export interface PdfViewProps {
  file: LocalFile;
  label: string;
  password?: string;
  /** The password is missing or wrong. iOS's own view is left to ask for one. */
  onLocked(): void;
  onFailure(cause?: unknown): void;
}

export interface LinkBrowserProps {
  url: string;
  onClose(): void;
}
