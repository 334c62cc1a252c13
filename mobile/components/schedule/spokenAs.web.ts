/** A browser's voice control needs a button to be named by its visible text, so the phrase describes it. */
export const spokenAs = (phrase: string): object => ({
  ref: (button: HTMLElement | null) => button?.setAttribute('aria-description', phrase),
});
