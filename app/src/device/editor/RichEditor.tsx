import { lazy, Suspense } from 'react';
import type { RichEditorProps } from './editorProps';
import { loadFontCss } from './pageFonts';

// tentap brings all of ProseMirror with it, which the app's launch should not wait for.
const LoadedEditor = lazy(async () => {
  const [{ TenTapEditor }, fontCss] = await Promise.all([
    import('./TenTapEditor'),
    // If our fonts will not load, the system's will do.
    loadFontCss().catch(() => ''),
  ]);
  return { default: (props: RichEditorProps) => <TenTapEditor {...props} fontCss={fontCss} /> };
});

export function RichEditor(props: RichEditorProps) {
  return (
    <Suspense>
      <LoadedEditor {...props} />
    </Suspense>
  );
}
