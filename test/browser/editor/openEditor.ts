import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';

const { outputFiles } = buildSync({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['mountEditor.tsx'],
  alias: {
    'react-native': 'react-native-web',
    'react-native-svg': './svg.ts',
    'react-native-webview': './FrameWebView.tsx',
  },
  // tentap tries to load this, to learn whether it runs under Expo.
  external: ['expo-constants'],
  resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
  loader: { '.png': 'empty' },
  define: { __DEV__: 'false', global: 'window' },
  tsconfigRaw: {},
  jsx: 'automatic',
  bundle: true,
  minify: true,
  write: false,
});

/** The app's real editor around tentap's real page. Resolves once it is ready or has failed. */
export async function openEditor(page, document) {
  await page.setContent('<body style="margin:0"><div id="app" style="display:flex;height:100vh">');
  await page.addScriptTag({ content: outputFiles[0].text });
  await page.evaluate((given) => window.mountEditor(given), document);

  const heard = () => page.evaluate(() => window.heard);
  await expect.poll(async () => (await heard()).state).not.toBe('starting');
  return {
    heard,
    field: page.frameLocator('iframe').getByRole('textbox', { name: 'Entry' }),
    latest: async () => (await heard()).changes.at(-1),
  };
}
