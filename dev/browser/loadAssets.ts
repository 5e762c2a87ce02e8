import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Asset } from 'expo-asset';
import { preload } from 'expo-audio';
import { loadAsync } from 'expo-font';

import tuftImage from '@/assets/images/tuft.png';
import { FONTS } from '@/components/ui/theme';
import { CHEER_SOUNDS } from '@/services/phone/cheerFeedback';

function preloadMedia() {
  for (const sound of Object.values(CHEER_SOUNDS).flat()) void preload(sound);
  // The browser serves an image from memory for as long as an element uses it.
  const { uri } = Asset.fromModule(tuftImage);
  document.body.append(Object.assign(new Image(), { src: uri, hidden: true }));
}

/** A phone build embeds these files. A browser fetches them now, to have them offline too. */
export function loadAssets() {
  void loadAsync({
    [FONTS.regular]: Nunito_400Regular,
    [FONTS.semiBold]: Nunito_600SemiBold,
    [FONTS.bold]: Nunito_700Bold,
    [FONTS.extraBold]: Nunito_800ExtraBold,
  });
  setTimeout(preloadMedia, 500);
}
