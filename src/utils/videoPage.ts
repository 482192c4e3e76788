import { escape } from 'es-toolkit/string/escape';
import { colors } from '../constants/theme';

/** A page that plays one video, may load nothing else, and posts a message if the video fails. */
export function videoPage(uri: string): string {
  const policy = `default-src 'none'; media-src ${uri.split('?')[0]}; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'`;
  return `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="${escape(policy)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0;background:${colors.page}">
<video src="${escape(uri)}" style="display:block;width:100vw;height:100vh" autoplay controls playsinline
  controlslist="nodownload" onerror="ReactNativeWebView.postMessage('failed')"></video>`;
}
