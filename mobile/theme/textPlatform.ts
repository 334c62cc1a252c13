import { PixelRatio } from 'react-native';

export const textScale = PixelRatio.getFontScale();

export const fontStack = (family: string) => family;

/** Phones enlarge text themselves, by the system's setting. */
export const manualTextScale: number = 1;

/** A phone's multiline input does so by itself. */
export const growsWithText = {};

/** A weight on a bundled font would make Android leave it for the system's. */
export const boldInJapanese = {};
