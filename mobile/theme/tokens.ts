/** Each `ink` keeps a contrast of 4.5 on its own `tint`. Those of the soft tones also do on the page and on a card. */
export interface Tone {
  ink: string;
  tint: string;
}

const INK = '#0E1113';
const LIME = '#A8E05F';

const light = {
  page: '#F7F8F4',
  card: '#FFFFFF',
  /** The ground of a screen's one fact. */
  spotlight: INK,
  text: INK,
  line: '#DDE2D6',
  outline: '#7C877F',
  /** A bar near its maximum. The warning's ink is too dark to tell from red. */
  amber: '#F0A22E',
  backdrop: 'rgba(14,17,19,0.48)',
  frosted: 'rgba(255,255,255,0.8)',
  plain: { ink: INK, tint: '#FFFFFF' },
  muted: { ink: '#526056', tint: '#EAECE5' },
  accent: { ink: '#4F6E19', tint: '#E7F6C9' },
  warning: { ink: '#8A5200', tint: '#FFF3DC' },
  danger: { ink: '#C0262D', tint: '#FDECEC' },
  info: { ink: '#1A5FC4', tint: '#E8F0FD' },
  // Solid tones. Lime on white has a contrast of 1.6, so here it is only ever a ground.
  fill: { ink: INK, tint: LIME },
  solid: { ink: '#FFFFFF', tint: INK },
  alarm: { ink: '#FFFFFF', tint: '#C0262D' },
  flying: { ink: '#FFFFFF', tint: INK },
  away: { ink: '#FFFFFF', tint: '#464D50' },
};

export type Palette = typeof light;
export type ToneName = { [Key in keyof Palette]: Palette[Key] extends Tone ? Key : never }[keyof Palette];

const dark: Palette = {
  page: INK,
  card: '#1C2124',
  spotlight: '#243016',
  text: '#EDF1F2',
  line: '#2A3134',
  outline: '#7B8689',
  amber: '#FFB84D',
  backdrop: 'rgba(0,0,0,0.6)',
  frosted: 'rgba(28,33,36,0.8)',
  plain: { ink: '#EDF1F2', tint: '#1C2124' },
  muted: { ink: '#B7C0C2', tint: '#2A3134' },
  accent: { ink: LIME, tint: '#243016' },
  warning: { ink: '#FFB84D', tint: '#3A2A10' },
  danger: { ink: '#FF7A7E', tint: '#3B1A1E' },
  info: { ink: '#7DB1FF', tint: '#14243F' },
  fill: { ink: INK, tint: LIME },
  solid: { ink: INK, tint: '#EDF1F2' },
  alarm: { ink: INK, tint: '#FF7A7E' },
  flying: { ink: '#EDF1F2', tint: '#414A4E' },
  away: { ink: '#EDF1F2', tint: '#2A3134' },
};

export const palettes = { light, dark };

export const TONE_NAMES = Object.entries(light).flatMap(([name, value]) =>
  typeof value === 'string' ? [] : (name as ToneName),
);

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const corner = { cell: 11, input: 14, card: 20, sheet: 28, pill: 999 } as const;

export const size = {
  target: 44,
  control: 52,
  tabBar: 64,
  column: 640,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const depth = { floating: '0 8px 24px rgba(0,0,0,0.14)' } as const;

export const MOTION_MS = 200;
