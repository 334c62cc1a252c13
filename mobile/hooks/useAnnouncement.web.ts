/** A browser's screen reader hears live regions by itself. */
export function useAnnouncement(): void {}
