/** The web build talks to the server that served it. */
export const configuredOrigin = (): string | undefined => window.location.origin;
