/** A browser can neither remind while it is closed nor write to a calendar. */
export const MirrorSettings = () => null;
