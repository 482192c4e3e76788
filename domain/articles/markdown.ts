const PUBLIC_MEDIA_URLS = /public\/[A-Za-z0-9-]{1,64}\/[A-Za-z0-9-]{1,64}/g;

/** The Markdown that places an upload in a body. A URL does not say what it holds, so the title does. */
export function embed(kind: 'photo' | 'audio' | 'video', url: string, caption = ''): string {
  return `![${caption.replace(/[[\]]/g, '\\$&')}](${url}${kind === 'photo' ? '' : ` "${kind}"`})`;
}

export function embeddedUrls(markdown: string): string[] {
  return markdown.match(PUBLIC_MEDIA_URLS) ?? [];
}

export function isWebLink(href: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(href);
}
