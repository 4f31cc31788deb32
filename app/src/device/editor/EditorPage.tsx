import { RichText as TenTapPage, useEditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { WebViewMessageEvent } from 'react-native-webview';
import { useColors } from '../../ui/theme';
import { sealedWebView } from '../sealedWebView';
import type { RichEditorProps } from './editorProps';
import { createPageListener } from './pageProtocol';
import { BRIDGES, PAGE_HTML, pageCss, setUpScript } from './pageSetup';
import { Toolbar } from './Toolbar';
import { useBlurOnLeaving } from './useBlurOnLeaving';

const START_LIMIT_MS = 10_000;

type Props = RichEditorProps & { fontCss: string; onLost(): void };

export function EditorPage(props: Props) {
  const { initialDocument, label, placeholder, autoFocus, fontCss, onLost } = props;
  const css = pageCss(useColors(), useWindowDimensions().fontScale);
  const [listen] = useState(() => createPageListener(initialDocument));
  const [isReady, setIsReady] = useState(false);
  const editor = useEditorBridge({
    bridgeExtensions: BRIDGES,
    customSource: PAGE_HTML,
    autofocus: autoFocus,
    initialContent: initialDocument,
    disableColorHighlight: true,
  });
  useBlurOnLeaving(editor);

  function show(): void {
    editor.injectCSS(fontCss, 'fonts');
    editor.injectCSS(css);
    editor.injectJS(setUpScript(label, placeholder));
    setIsReady(true);
    props.onReady();
  }

  function fail(): void {
    setIsReady(false);
    props.onFail();
  }

  function hear({ nativeEvent }: WebViewMessageEvent): void {
    const send = (message: string) => editor.webviewRef.current?.postMessage(message);
    const { onChange } = props;
    listen(nativeEvent.data, { send, onReady: show, onChange, onFail: fail, onStale: onLost });
  }

  const restyle = useEffectEvent((next: string) => isReady && editor.injectCSS(next));
  useEffect(() => void restyle(css), [css]);

  const giveUp = useEffectEvent(() => isReady || fail());
  useEffect(() => {
    const timer = setTimeout(() => giveUp(), START_LIMIT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      collapsable={false}
      aria-hidden={!isReady}
      style={[styles.editor, !isReady && styles.hidden]}
    >
      <TenTapPage
        {...sealedWebView}
        editor={editor}
        style={styles.page}
        // The stylesheet already follows the phone's text size.
        textZoom={100}
        exclusivelyUseCustomOnMessage={false}
        onMessage={hear}
        onContentProcessDidTerminate={onLost}
        onRenderProcessGone={onLost}
      />
      <Toolbar editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  page: { flex: 1, backgroundColor: 'transparent' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
