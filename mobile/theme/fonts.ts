// Imported by weight: a font package's index ships every weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';

export const fontFiles = {
  Inter: Inter_400Regular,
  InterMedium: Inter_500Medium,
  Jakarta: PlusJakartaSans_600SemiBold,
};
