export interface Session {
  id: string;
  accountId: string;
  /** The roster's revision when the caller was checked. Anything read afterwards is at least as new. */
  revision: string;
  /** What a sync would have given as its cursor at that moment. */
  cursor: string;
}

export interface Sessions {
  find(token: string): Promise<Session | undefined>;
}
