import { themedStyles } from './palette';

/** Each tone's ground, as a style. */
export const useTints = themedStyles(({ muted, accent, warning, danger, good, info, calm }) => ({
  muted: { backgroundColor: muted.tint },
  accent: { backgroundColor: accent.tint },
  warning: { backgroundColor: warning.tint },
  danger: { backgroundColor: danger.tint },
  good: { backgroundColor: good.tint },
  info: { backgroundColor: info.tint },
  calm: { backgroundColor: calm.tint },
}));
