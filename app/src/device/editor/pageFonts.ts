import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

async function embed(family: string, weight: number, font: number): Promise<string> {
  // In a store build this only finds the file inside the app.
  const { localUri } = await Asset.fromModule(font).downloadAsync();
  const source = `url(data:font/ttf;base64,${await new File(String(localUri)).base64()})`;
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: ${source}; }`;
}

/** A web page cannot see the fonts that the app has loaded, so it is handed its own copies. */
export async function loadFontCss(): Promise<string> {
  const faces = await Promise.all([
    embed('Figtree', 400, Figtree_400Regular),
    embed('Figtree', 600, Figtree_600SemiBold),
    embed('Fraunces', 500, Fraunces_500Medium),
  ]);
  return faces.join('\n');
}
