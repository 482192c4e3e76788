import { useEffect, useRef, type ReactNode } from 'react';
import type { WebViewProps } from '../../src/types/platform';

const BRIDGE =
  "<script>ReactNativeWebView = { postMessage: text => parent.postMessage(text, '*') }</script>";

export function SealedWebView({ html, title, onMessage }: WebViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const receive = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow) onMessage(String(data));
    };
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={title}
      srcDoc={BRIDGE + html}
      sandbox="allow-scripts"
      allow="autoplay *; fullscreen *"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
