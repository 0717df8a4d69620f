import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** Returns true once loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
    [FONT_FAMILIES.medium]: IBMPlexSansArabic_500Medium,
    [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
    [FONT_FAMILIES.bold]: IBMPlexSansArabic_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
