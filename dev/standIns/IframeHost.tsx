import React, { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { WebViewHostProps } from '../../src/platform';
import systemFontCss from '../systemFont.css?inline';

export const TERMINATE_EVENT = 'daymark-terminate-web-views';

const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: message => parent.postMessage({ message }, '*') };
window.addEventListener('click', event => {
  const anchor = event.target.closest('a[href]');
  if (anchor && !anchor.isContentEditable && !event.defaultPrevented) {
    event.preventDefault();
    parent.postMessage({ url: anchor.href }, '*');
  }
});
</script>`;

type BridgeEvent = MessageEvent<{ message: string } | { url: string }>;

const style = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** Stands in for the WebView. The iframe's title is `accessibilityLabel`. */
export function IframeHost({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
  onExternalLink,
}: WebViewHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [loadCount, setLoadCount] = useState(0);

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      iframeRef.current?.contentWindow?.postMessage(message, '*'),
    requestFocus: () => iframeRef.current?.contentWindow?.focus(),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: BridgeEvent) {
      if (source !== iframeRef.current?.contentWindow) {
        return;
      }
      if ('url' in data) {
        onExternalLink(data.url);
      } else {
        onMessage(data.message);
      }
    }
    function handleTermination() {
      onProcessTerminated();
      setLoadCount(count => count + 1);
    }
    window.addEventListener('message', handleMessage);
    window.addEventListener(TERMINATE_EVENT, handleTermination);
    return () => {
      window.removeEventListener('message', handleMessage);
      window.removeEventListener(TERMINATE_EVENT, handleTermination);
    };
  }, [onExternalLink, onMessage, onProcessTerminated]);

  // On a phone, pressing a view that takes no text leaves the focus in the WebView.
  useEffect(() => {
    function keepFocus(event: MouseEvent) {
      const isTextField =
        event.target instanceof Element &&
        event.target.matches('input, textarea');
      if (document.activeElement === iframeRef.current && !isTextField) {
        event.preventDefault();
      }
    }
    document.addEventListener('mousedown', keepFocus, true);
    return () => document.removeEventListener('mousedown', keepFocus, true);
  }, []);

  return (
    <iframe
      key={loadCount}
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={html.replace(
        '<head>',
        `<head>${BRIDGE_SCRIPT}<style>${systemFontCss}</style>`,
      )}
      style={style}
    />
  );
}
