import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';
import { MARK } from '../../../domain/core/mark';
import type { Settings } from '../core/server';

function appleAssociation({ appleAppId }: Settings): object {
  const apps = appleAppId ? [appleAppId] : [];
  return {
    applinks: { details: [{ appIDs: apps, components: [{ '/': '*' }] }] },
    webcredentials: { apps },
  };
}

function androidAssetLinks({ androidPackage, androidFingerprints }: Settings): object {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}

function landingPage(path: string): string {
  return `<!doctype html>
<html lang="zh-Hans">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>发卡弯 Hairpin</title>
<style>
body{margin:0;min-height:100vh;display:grid;place-content:center;justify-items:center;gap:16px;padding:0 24px;text-align:center;background:#08090C;color:#F6F7FB;font:16px/1.6 system-ui,sans-serif}
h1,p{margin:0}p{opacity:.62}
a{padding:14px 28px;border-radius:99px;background:#4DA3FF;color:#04101F;font-weight:700;text-decoration:none}
</style>
<svg width="88" height="88" viewBox="0 0 ${MARK.box} ${MARK.box}" aria-hidden="true"><path d="${MARK.path}" fill="none" stroke="#4DA3FF" stroke-width="${MARK.stroke}" stroke-linecap="round"/></svg>
<h1>发卡弯 Hairpin</h1>
<p>有车友向你分享了内容，请在装有发卡弯的手机上打开。<br><span lang="en">A rider shared this with you. Open it on a phone that has Hairpin.</span></p>
<a href="hairpin:/${escapeHtml(path)}">在发卡弯中打开 · <span lang="en">Open in Hairpin</span></a>
</html>`;
}

/** Serves the files that tie the domain to the apps, and a page for links opened without the app. */
export function serveLink(settings: Settings, request: Request, response: Response): void {
  response.set({
    'cache-control': 'public, max-age=3600',
    'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'",
  });
  if (request.path === '/.well-known/apple-app-site-association')
    response.json(appleAssociation(settings));
  else if (request.path === '/.well-known/assetlinks.json')
    response.json(androidAssetLinks(settings));
  else response.type('html').send(landingPage(request.url));
}
