/** The host sends the document in parts, as base64 or as a blob, and then asks for it to be shown. */
export type PdfPageCommand = { type: 'part'; data: string | Blob } | { type: 'show'; password?: string };

export type PdfPageStatus = 'ready' | 'locked' | 'failed';
