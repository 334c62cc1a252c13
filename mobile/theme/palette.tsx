import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { weakMapMemoize } from 'reselect';
import { palettes, type Palette } from './tokens';

const PaletteContext = createContext(palettes.light);

export type Scheme = keyof typeof palettes;

export function PaletteProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  return <PaletteContext value={palettes[scheme]}>{children}</PaletteContext>;
}

export const usePalette = () => use(PaletteContext);

/** Returns a hook for styles that are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (palette: Palette) => Styles) {
  const stylesFor = weakMapMemoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles(): Styles {
    return stylesFor(usePalette());
  };
}
