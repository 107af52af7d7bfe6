import React, { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewHostProps } from '../views';

/** The library opens a URL outside the whitelist by itself, bypassing `onExternalLink`. */
const ALL_ORIGINS = ['*'];

export function WebViewHost({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
  onExternalLink,
}: WebViewHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [loadCount, setLoadCount] = useState(0);

  useImperativeHandle(ref, () => ({
    // The library's postMessage dispatches on `document` on Android and on `window` on iOS.
    postMessage: data =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({
          data,
        })})); true;`,
      ),
    requestFocus: () => webViewRef.current?.requestFocus(),
  }));

  // An Android WebView is unusable once its process is gone, so it is replaced.
  function handleTermination() {
    onProcessTerminated();
    setLoadCount(count => count + 1);
  }

  function handleNavigation({ url }: { url: string }) {
    if (url === 'about:blank') {
      return true;
    }
    onExternalLink(url);
    return false;
  }

  return (
    <WebView
      key={loadCount}
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={handleTermination}
      onRenderProcessGone={handleTermination}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      overScrollMode="never"
      scrollEnabled={false}
      bounces={false}
      textZoom={100}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
