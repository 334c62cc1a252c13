import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './tokens';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => use(PaletteContext);

/** Returns a hook for a style sheet that is built once for each palette. */
export function themedSheet<Sheet extends StyleSheet.NamedStyles<Sheet>>(describe: (palette: Palette) => Sheet) {
  const sheets = new Map<Palette, Sheet>();
  return function useSheet(): Sheet {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
