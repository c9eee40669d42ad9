import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { palettes, type Palette, type Tone } from '@/constants/theme';

export const SchemeContext = createContext<keyof typeof palettes>('light');

export const useScheme = () => use(SchemeContext);

/** The colours for the system's light or dark setting. */
export const usePalette = (): Palette => palettes[useScheme()];

function paintOf(palette: Palette) {
  const sheet = <Property extends keyof TextStyle>(property: Property) =>
    StyleSheet.create(
      Object.fromEntries(Object.entries(palette).map(([tone, colour]) => [tone, { [property]: colour }])),
    ) as Record<Tone, Record<Property, string>>;
  return {
    ink: sheet('color'),
    fill: sheet('backgroundColor'),
    edge: sheet('borderColor'),
    ring: sheet('outlineColor'),
  };
}

const PAINTS = { light: paintOf(palettes.light), dark: paintOf(palettes.dark) };

/** The same colours as ready-made styles. A browser would work out an inline style at every render. */
export const usePaint = () => PAINTS[useScheme()];
