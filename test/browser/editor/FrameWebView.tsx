import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';

/** Stands in for the native web view, with the same page, scripts and messages in a frame. */
export function WebView({ ref, source, onMessage, onLoad, ...props }) {
  const frame = useRef(null);
  const run = (script) => frame.current.contentWindow.eval(script);

  useImperativeHandle(
    ref,
    () => ({
      injectJavaScript: run,
      postMessage: (message) => frame.current.contentWindow.postMessage(message, '*'),
      requestFocus: () => frame.current.focus(),
    }),
    [],
  );

  const hear = useEffectEvent(({ data }) => onMessage({ nativeEvent: { data } }));
  const end = useEffectEvent(props.onContentProcessDidTerminate);
  useLayoutEffect(() => {
    window.onmessage = (event) => hear(event);
    window.endPage = () => end();
  }, []);

  /** The scripts come after the page has loaded, as they can on Android. */
  function start() {
    run(`window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }`);
    run(props.injectedJavaScriptBeforeContentLoaded);
    run(props.injectedJavaScript);
    onLoad();
  }

  return <iframe ref={frame} srcDoc={source.html} onLoad={start} style={{ flex: 1, border: 0 }} />;
}
