import { Appearance } from 'react-native';
import { create } from 'zustand';

import { palettes, type Palette } from '@/constants/theme';

const systemScheme = (): 'light' | 'dark' => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener for the app: `useColorScheme` adds one for each text and icon.
export const useScheme = create(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme(), true));

/** The colours for the system's light or dark setting. */
export const usePalette = (): Palette => palettes[useScheme()];
