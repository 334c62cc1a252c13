import { boldInJapanese, fontStack } from './textPlatform';

// A span would otherwise inherit the weight of a heading around it.
const face = (family: string) => ({ fontFamily: fontStack(family), fontWeight: 'normal' }) as const;

const regular = face('Inter');
const medium = face('InterMedium');
const heading = { ...face('Jakarta'), ...boldInJapanese, letterSpacing: 0.2 };
const mono = face('PlexMono');

export const typeScale = {
  /** A screen's one fact. */
  hero: { ...heading, fontSize: 34, lineHeight: 40 },
  title: { ...heading, fontSize: 26, lineHeight: 34 },
  /** Also the times on a card. */
  heading: { ...heading, fontSize: 20, lineHeight: 26 },
  subheading: { ...heading, fontSize: 16, lineHeight: 22 },
  strong: { ...medium, fontSize: 15, lineHeight: 21 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { ...medium, fontSize: 13, lineHeight: 18 },
  small: { ...regular, fontSize: 13, lineHeight: 18 },
  tag: { ...medium, fontSize: 12, lineHeight: 16 },
  tiny: { ...medium, fontSize: 11, lineHeight: 14 },
  /** A long code in a calendar cell. */
  micro: { ...medium, fontSize: 9, lineHeight: 12, letterSpacing: -0.2 },
  /** The day marker after a time. It must not be missed, so it is larger than a code. */
  marker: { ...mono, fontSize: 13, lineHeight: 18, letterSpacing: -1 },
  /** Zones and airport codes. */
  code: { ...mono, fontSize: 11, lineHeight: 16 },
  /** Our own few words over a figure. It is in capitals in English, so never a name. */
  label: { ...mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
} as const;

/** How far text grows in the parts that stay on screen, so that they leave room for the page under them. */
export const PINNED_TEXT_SCALE = 1.4;

/** Seven columns leave no room to grow. The day's card has the same facts at full size. */
export const CELL_TEXT_SCALE = 1.15;

export type TextKind = keyof typeof typeScale;
