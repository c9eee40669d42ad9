import material from 'expo-symbols/androidWeights/regular';

import { ICON_FAMILY } from '@/constants/web-fonts';

export const GLYPH_FONT: Record<string, number> = { [ICON_FAMILY]: material.font };
