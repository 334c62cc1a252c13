/** Lets a sheet close and the focus move first, which would cut the speech off, and waits for typing to pause. */
export const SPEECH_DELAY_MS = 400;
