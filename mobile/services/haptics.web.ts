/** A browser can only buzz, which is too coarse for a tap. */
export const vibrateFor: (event: string) => void = () => undefined;
