import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** The part of react-native-webview that the app uses, on an iframe. */
export function WebView({ ref, source, style, onMessage, onLoadEnd, 'aria-label': label }) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current?.contentWindow.postMessage(data, '*'),
    requestFocus: () => frameRef.current?.contentWindow.focus(),
  }));

  const onMessageRef = useRef(onMessage);
  useEffect(() => {
    onMessageRef.current = onMessage;
  });

  // The bridge must exist before the page's script runs, and the page's content security policy
  // refuses an added script. So the page is written into a window that already has the bridge.
  useEffect(() => {
    if (!source.html) return;
    const frameWindow = frameRef.current.contentWindow;
    frameWindow.ReactNativeWebView = {
      postMessage: (data) => setTimeout(() => onMessageRef.current?.({ nativeEvent: { data } })),
    };
    frameWindow.document.open();
    frameWindow.document.write(source.html);
    frameWindow.document.close();
  }, [source.html]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        key={source.html}
        onLoad={onLoadEnd}
        ref={frameRef}
        src={source.uri}
        style={{ border: 0, flex: 1, minHeight: 0, width: '100%' }}
        title={label}
      />
    </View>
  );
}
