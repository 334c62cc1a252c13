import type { LocalFile } from '@/lib/files';

export interface PdfViewProps {
  file: LocalFile;
  label: string;
  onFailure(cause?: unknown): void;
}

export interface LinkBrowserProps {
  url: string;
  onClose(): void;
}
