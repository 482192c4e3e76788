import { functionAddress } from '../../../../dev/addresses';
import { currentPorts } from '../../../../dev/stack/environment';

const get = path => fetch(functionAddress(currentPorts(), 'links') + path);

test('the well-known files tie the domain to both apps', async () => {
  expect(await (await get('/.well-known/apple-app-site-association')).json()).toMatchObject({
    webcredentials: { apps: ['DEMOTEAM00.app.hairpin'] },
    applinks: { details: [{ appIDs: ['DEMOTEAM00.app.hairpin'] }] },
  });
  const [android] = await (await get('/.well-known/assetlinks.json')).json();
  expect(android.target.package_name).toBe('app.hairpin');
  expect(android.relation).toContain('delegate_permission/common.get_login_creds');
});

test('a shared link gets a page that opens the same path in the app', async () => {
  expect(await (await get('/models/cfmoto-450sr?a=1&b=2')).text()).toContain(
    'href="hairpin://models/cfmoto-450sr?a=1&amp;b=2"',
  );
});
