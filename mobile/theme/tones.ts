import { themedStyles } from './palette';
import { TONE_NAMES, type Tone, type ToneName } from './tokens';

const toneStyles = <Style extends object>(styleOf: (tone: Tone) => Style) =>
  themedStyles(
    (palette) =>
      Object.fromEntries(TONE_NAMES.map((name) => [name, styleOf(palette[name])])) as Record<ToneName, Style>,
  );

/** Each tone's ground, as a style. */
export const useTints = toneStyles(({ tint }) => ({ backgroundColor: tint }));

/** Each tone's text colour, as a style. */
export const useInks = toneStyles(({ ink }) => ({ color: ink }));
