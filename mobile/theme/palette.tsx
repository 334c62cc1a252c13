import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { weakMapMemoize } from 'reselect';
import { palettes, type Palette } from './tokens';

const PaletteContext = createContext(palettes.light);

export function PaletteProvider({ children }: { children: ReactNode }) {
  const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => use(PaletteContext);

/** Returns a hook for styles that are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (palette: Palette) => Styles) {
  const stylesFor = weakMapMemoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles(): Styles {
    return stylesFor(usePalette());
  };
}
