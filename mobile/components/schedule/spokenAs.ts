/** Props that have a screen reader say a phrase for a button, rather than spell out its text. */
export const spokenAs = (phrase: string): object => ({ 'aria-label': phrase });
