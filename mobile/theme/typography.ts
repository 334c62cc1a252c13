import { fontStack } from './textPlatform';

const regular = fontStack('Inter');
const medium = fontStack('InterMedium');
const heading = fontStack('Jakarta');
const mono = fontStack('PlexMono');

export const typeScale = {
  /** A screen's one fact. */
  hero: { fontFamily: heading, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: heading, fontSize: 26, lineHeight: 34 },
  /** Also the times on a card. */
  heading: { fontFamily: heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: heading, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  /** Zones, airport codes and day markers. */
  code: { fontFamily: mono, fontSize: 11, lineHeight: 16 },
  /** Our own few words over a figure. It is in capitals in English, so never a name. */
  label: { fontFamily: mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
} as const;

/** How far text grows in the parts that stay on screen, so that they leave room for the page under them. */
export const PINNED_TEXT_SCALE = 1.4;

export type TextKind = keyof typeof typeScale;
