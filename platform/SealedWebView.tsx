import { useEffect, useRef, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../src/types/platform';

// The library hands any address outside this list to the system's browser, so all pass it and are refused below.
const EVERY_ORIGIN = ['*'];

export function SealedWebView({ html, title, onMessage }: WebViewProps): ReactNode {
  const view = useRef<WebView>(null);
  useEffect(() => {
    // Android's web view would play on behind other apps.
    const changes = AppState.addEventListener('change', state => {
      if (state === 'background')
        view.current?.injectJavaScript(
          "document.querySelectorAll('video').forEach(video => video.pause()); true",
        );
    });
    return () => changes.remove();
  }, []);

  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      allowsLinkPreview={false}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
