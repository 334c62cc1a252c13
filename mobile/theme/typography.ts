import { fontStack } from './textPlatform';

const regular = fontStack('Inter');
const medium = fontStack('InterMedium');
const heading = fontStack('Jakarta');

export const typeScale = {
  title: { fontFamily: heading, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: heading, fontSize: 19, lineHeight: 26, letterSpacing: 0.2 },
  subheading: { fontFamily: heading, fontSize: 16, lineHeight: 22, letterSpacing: 0.2 },
  strong: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
};

/** How far text grows in the parts that stay on screen, so that they leave room for the page under them. */
export const PINNED_TEXT_SCALE = 1.4;

export type TextKind = keyof typeof typeScale;
