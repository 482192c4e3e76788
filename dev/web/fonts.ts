import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { Asset } from 'expo-asset';
import { fonts } from '../../src/constants/theme';

const FACES = [
  [fonts.words, '500', Manrope_500Medium],
  [fonts.words, '700', Manrope_700Bold],
  [fonts.words, '800', Manrope_800ExtraBold],
  [fonts.figures, '500', JetBrainsMono_500Medium],
  [fonts.figures, '700', JetBrainsMono_700Bold],
] as const;

/** Gives the page the same families and weights that the native projects embed. */
export function addFonts(): void {
  for (const [family, weight, file] of FACES) {
    document.fonts.add(
      new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }),
    );
  }
}
