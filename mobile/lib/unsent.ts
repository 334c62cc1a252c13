import type { failureKey } from './apiError';
import type { FileFacts, PickedFile } from './files';

/** A message that the server has not acknowledged. */
export interface Unsent {
  clientId: string;
  conversationId: string;
  text?: string;
  file?: PickedFile;
  /** A file that the phone no longer has: a restored server lost it, or the browser was reloaded. */
  lostFile?: FileFacts;
  /** Set once the file is on the server, so that a retry does not upload it again. */
  attachmentId?: string;
  progress?: number;
  /** It has left the phone, and the server has not said what became of it. */
  mayBeStored?: boolean;
  /** The words for what went wrong. Absent while it is on its way. */
  failure?:
    | ReturnType<typeof failureKey>
    | 'files.tooLarge'
    | 'files.wrongType'
    | 'files.allowanceUsed'
    | 'chat.interrupted'
    | 'chat.neverArrived'
    | 'chat.lost';
}

export const standingOf = ({ failure, mayBeStored }: Unsent) =>
  !failure ? 'sending' : mayBeStored ? 'unconfirmed' : 'notSent';

export const STANDING_TONES = { sending: 'muted', unconfirmed: 'warning', notSent: 'danger' } as const;

/** The one that a list or a tab should speak of. */
export const worstOf = (unsent: Unsent[]) =>
  unsent.find((entry) => standingOf(entry) === 'notSent') ?? unsent.find(({ failure }) => failure) ?? unsent.at(-1);

export const needsFileAgain = ({ lostFile, attachmentId }: Unsent) => lostFile !== undefined && !attachmentId;

export const canRetry = (entry: Unsent) =>
  !needsFileAgain(entry) && ![undefined, 'files.tooLarge', 'files.wrongType'].includes(entry.failure);
