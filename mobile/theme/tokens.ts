/** Each `ink` keeps a contrast of 4.5 on the page, on a card and on its own `tint`. */
export interface Tone {
  ink: string;
  tint: string;
}

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  text: '#101114',
  onAccent: '#FFFFFF',
  line: '#E7E6EE',
  outline: '#858794',
  backdrop: 'rgba(16,17,20,0.48)',
  frosted: 'rgba(255,255,255,0.8)',
  muted: { ink: '#5B5D6B', tint: '#F6F5F9' },
  accent: { ink: '#7132F5', tint: '#F1EBFE' },
  warning: { ink: '#8A5200', tint: '#FFF3DC' },
  danger: { ink: '#C0262D', tint: '#FDECEC' },
  good: { ink: '#0B7446', tint: '#E4F6EC' },
  info: { ink: '#1A5FC4', tint: '#E8F0FD' },
  calm: { ink: '#096B76', tint: '#DFF4F6' },
};

export type Palette = typeof light;
export type ToneName = { [Key in keyof Palette]: Palette[Key] extends Tone ? Key : never }[keyof Palette];

const dark: Palette = {
  page: '#0E0D12',
  card: '#1F1C27',
  text: '#F5F4F8',
  onAccent: '#101114',
  line: '#2A2733',
  outline: '#777586',
  backdrop: 'rgba(0,0,0,0.6)',
  frosted: 'rgba(31,28,39,0.8)',
  muted: { ink: '#A6A4B3', tint: '#17151D' },
  accent: { ink: '#AB80FF', tint: '#241A3D' },
  warning: { ink: '#FFB84D', tint: '#3A2A10' },
  danger: { ink: '#FF7A7E', tint: '#3B1A1E' },
  good: { ink: '#2ED18C', tint: '#10301F' },
  info: { ink: '#7DB1FF', tint: '#14243F' },
  calm: { ink: '#4FD1E0', tint: '#0F2C31' },
};

export const palettes = { light, dark };

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const corner = { button: 8, input: 10, card: 16, sheet: 24, pill: 999 } as const;

export const size = {
  target: 44,
  control: 52,
  tabBar: 64,
  column: 640,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const depth = { card: '0 4px 12px rgba(0,0,0,0.05)', floating: '0 8px 24px rgba(0,0,0,0.14)' } as const;

export const MOTION_MS = 200;
