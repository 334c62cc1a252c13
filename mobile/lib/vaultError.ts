/** The phone's secure storage would not give up the session. That is not the same as being signed out. */
export class VaultError extends Error {
  constructor(cause: Error) {
    super(cause.message, { cause });
  }
}
