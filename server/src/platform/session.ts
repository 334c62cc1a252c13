export interface Session {
  id: string;
  accountId: string;
  /** The roster's revision when the caller was checked. Anything read afterwards is at least as new. */
  revision: string;
  /** What a sync would have given as its cursor at that moment. */
  cursor: string;
  /** After a restore. Until it has given the account password, it must be told nothing. */
  needsPassword: boolean;
}

export interface Sessions {
  /** Rejects with PASSWORD_REQUIRED for a session that needs the password. */
  find(token: string): Promise<Session | undefined>;
  /** Gives such a session too. */
  identify(token: string): Promise<Session | undefined>;
}
