// The package's root module would bundle all 18 faces.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { FONTS } from './typography.js';

const FONT_SOURCES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.extrabold]: Inter_800ExtraBold,
};

/** Returns true once loading has ended. After a load error the platform draws text in its default font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
