import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  editorHtml,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
  UnderlineBridge,
} from '@10play/tentap-editor';
import { type Colors, GUTTER, typeStyles } from '../../ui/tokens';

/** Exactly the nodes and marks of `richText`. The lists bring their items with them. */
export const BRIDGES = [
  CoreBridge,
  HeadingBridge,
  BlockquoteBridge,
  BulletListBridge,
  OrderedListBridge,
  HardBreakBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  StrikeBridge,
  HistoryBridge,
  PlaceholderBridge,
];

const bridgeNames = JSON.stringify(BRIDGES.map(({ name }) => name));

/**
 * tentap's own page, told which bridges it has. The library injects the same list, but on Android
 * that can come after the page has read it, and the toolbar then never hears what is selected.
 */
export const PAGE_HTML = editorHtml.replace(
  '<head>',
  `<head><script>window.whiteListBridgeExtensions = ${bridgeNames}</script>`,
);

/** The placeholder is set here, since an apostrophe in a bridge's settings breaks the page. */
export function setUpScript(label: string, placeholder: string): string {
  return `{
    const field = document.querySelector('.ProseMirror');
    field.setAttribute('role', 'textbox');
    field.setAttribute('aria-multiline', 'true');
    field.setAttribute('aria-label', ${JSON.stringify(label)});
    const placeholder = JSON.stringify(${JSON.stringify(placeholder)});
    document.body.style.setProperty('--placeholder', placeholder);
    // The page shrinks as the keyboard opens, which can leave the cursor out of sight.
    window.onresize = () => field.editor.isFocused && field.editor.commands.scrollIntoView();
  } true;`;
}

/** Each rule begins with #root, so that it outranks the bridges' own. */
export function pageCss(colors: Colors, fontScale: number): string {
  const { body, heading } = typeStyles;
  return `
    #root .ProseMirror {
      box-sizing: border-box;
      padding: 0 ${GUTTER}px;
      font: ${body.fontSize * fontScale}px/${body.lineHeight / body.fontSize} Figtree, system-ui;
      color: ${colors.text};
      caret-color: ${colors.primary};
      -webkit-tap-highlight-color: transparent;
    }
    #root .ProseMirror > :first-child { margin-top: 0; }
    #root p, #root ul, #root ol, #root blockquote { margin: 0 0 0.6em; }
    #root ul, #root ol { padding-left: 1.5em; }
    #root li p { margin-bottom: 0.2em; }
    #root :is(h1, h2, h3, h4, h5, h6) {
      margin: 1em 0 0.4em;
      font: 500 ${heading.fontSize / body.fontSize}em/1.3 Fraunces, serif;
    }
    #root blockquote { border-left-color: ${colors.primary}; color: ${colors.textMuted}; }
    #root .is-editor-empty:first-child::before {
      content: var(--placeholder);
      color: ${colors.textMuted};
    }`;
}
