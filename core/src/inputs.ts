// Input rules that the app's forms and the server share. They are free of zod 4, which is too large for the app.

export const MAX_RANGE_DAYS = 366;
export const MAX_DUTIES_PER_DATE = 8;
export const MAX_JOBS_PER_DAY = 24;
/** In all the lists of one body from the office. It is above a year's roster with every day full. */
export const MAX_LIST_ITEMS = 10_000;
export const MAX_WINDOW_DAYS = 366;
export const MAX_WINDOW_MONTHS = 12;
export const MAX_PAGE_SIZE = 200;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
export const ATTACHMENT_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;

/** Older notices raise no badge, so that a newcomer does not meet years of them. */
export const NOTICE_NEWS_DAYS = 90;
export const MAX_UNREAD_NOTICES = 200;

export const APPROVAL_TRIES = 3;
export const APPROVAL_LOCK_MS = 15 * 60_000;

/** Japanese keyboards often type full-width letters, and people type either case. */
export const normalizeIdentifier = (typed: string) => typed.normalize('NFKC').trim().toUpperCase();

export const isActivationCode = (typed: string) => /^[A-Z0-9]{8}$/.test(normalizeIdentifier(typed));

/** Either end of a search's date range may be left open. */
export const isOrderedRange = ({ from, to }: { from?: string; to?: string }) => !from || !to || from <= to;
