import { WebView } from 'react-native-webview';
import { sealedWebView } from './sealedWebView';

export type PdfPreviewProps = { html: string; label: string };

/** Shows the HTML that a PDF will be made from. It fills its parent and scrolls itself. */
export function PdfPreview({ html, label }: PdfPreviewProps) {
  return (
    <WebView
      {...sealedWebView}
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
    />
  );
}
