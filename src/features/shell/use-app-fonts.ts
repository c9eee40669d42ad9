import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

import { GLYPH_FONT } from '@/components/icons/glyph-font';
import { typeface } from '@/constants/theme';

/** True once text and icons can be drawn. A font that fails to load never keeps the owner out. */
export function useAppFonts(): boolean {
  const [loaded, failure] = useFonts({
    [typeface.regular]: Inter_400Regular,
    [typeface.semibold]: Inter_600SemiBold,
    [typeface.bold]: Inter_700Bold,
    ...GLYPH_FONT,
  });
  return loaded || failure !== null;
}
