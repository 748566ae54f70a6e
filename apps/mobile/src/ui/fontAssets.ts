// Each weight is imported from its own path: a package's index would ship every weight.
import { Cinzel_600SemiBold } from '@expo-google-fonts/cinzel/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_400Regular_Italic } from '@expo-google-fonts/ibm-plex-sans/400Regular_Italic';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { Marcellus_400Regular } from '@expo-google-fonts/marcellus/400Regular';
import Feather from '@expo/vector-icons/Feather';
import { fonts } from '@/theme';

export const fontAssets = {
  [fonts.numerals]: Cinzel_600SemiBold,
  [fonts.serif]: Marcellus_400Regular,
  [fonts.sans]: IBMPlexSans_400Regular,
  [fonts.sansItalic]: IBMPlexSans_400Regular_Italic,
  [fonts.sansMedium]: IBMPlexSans_500Medium,
  [fonts.mono]: IBMPlexMono_500Medium,
  ...Feather.font,
};
