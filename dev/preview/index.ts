import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// Skia reads CanvasKit as it is imported, so the app can only be imported afterwards.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => import('./preview'));
