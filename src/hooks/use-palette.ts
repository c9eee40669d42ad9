import { useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/theme';

export const useScheme = (): 'light' | 'dark' => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The colours for the system's light or dark setting. */
export const usePalette = (): Palette => palettes[useScheme()];
