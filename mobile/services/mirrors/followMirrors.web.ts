// A browser has no reminders, calendar or icon to keep current.
import type * as Phone from './followMirrors';

export const followMirrors: typeof Phone.followMirrors = () => () => {};

export const clearMirrors: typeof Phone.clearMirrors = async () => {};
