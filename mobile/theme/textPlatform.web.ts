export const fontStack = (family: string) =>
  `${family}, system-ui, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif`;

export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** React Native Web sets sizes in pixels, which would ignore the browser's text size setting. */
export const manualTextScale = textScale;

export const growsWithText = { fieldSizing: 'content' };

/** Japanese falls back on a system font, which needs the weight. Ours is bold already, and must not be thickened. */
export const boldInJapanese = { fontWeight: '700', fontSynthesis: 'none' };
