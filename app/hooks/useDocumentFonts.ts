import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

import { useServices } from '@/app/context/ServicesContext';

/** The app's font assets, by their CSS family name in a printed document. */
const FONT_ASSETS = {
  Display: Fredoka_600SemiBold,
  Body: Nunito_500Medium,
  Strong: Nunito_700Bold,
  Icons: MaterialCommunityIcons.font[MaterialCommunityIcons.getFontFamily()],
};

/** Returns a function that reads `families` as base64, which keeps them out of the JS bundle. */
export function useDocumentFonts(families: (keyof typeof FONT_ASSETS)[]) {
  const { documents } = useServices();
  return async (): Promise<Record<string, string>> => {
    const entries = families.map(async (family) => [
      family,
      await documents.readAssetAsBase64(FONT_ASSETS[family]),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  };
}
