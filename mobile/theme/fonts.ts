// Imported by weight: a font package's index ships every weight.
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { FontDisplay } from 'expo-font';

/** A browser shows text in another font until this one arrives. */
const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

export const fontFiles = {
  Inter: swapped(Inter_400Regular),
  InterMedium: swapped(Inter_500Medium),
  Jakarta: swapped(PlusJakartaSans_700Bold),
  PlexMono: swapped(IBMPlexMono_500Medium),
};
