import type { WebViewProps } from 'react-native-webview';

/** For a page that holds a member's words: it stores nothing, and can go nowhere else. */
export const sealedWebView = {
  incognito: true,
  allowsLinkPreview: false,
  // An address that is not on this list would be opened in the browser, without asking below.
  originWhitelist: ['*'],
  onShouldStartLoadWithRequest: ({ url }) => url === 'about:blank',
} satisfies WebViewProps;
