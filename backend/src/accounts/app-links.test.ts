import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';

const FINGERPRINT = Array(32).fill('A1').join(':');
const server = await serverForSuite({
  settings: { IOS_APP_ID: 'ABCDE12345.app.respite', ANDROID_CERT_SHA256: FINGERPRINT },
});

/** Both platforms want JSON, with no redirect. */
async function wellKnown(name: string): Promise<unknown> {
  const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
  expect(response.headers.get('content-type')).toMatch(/^application\/json/);
  return response.json();
}

test('iOS is told which links open the app, and that the app shares the site’s passwords', async () => {
  const appIDs = ['ABCDE12345.app.respite'];
  const components = [{ '/': '/invite/*' }, { '/': '/reset/*' }, { '/': '/verify/*' }];
  expect(await wellKnown('apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs, components }] },
    webcredentials: { apps: appIDs },
  });
});

test('Android is told the app’s package and signing certificate', async () => {
  expect(await wellKnown('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.respite',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('without the settings, neither file exists', async () => {
  delete server.settings.IOS_APP_ID;
  delete server.settings.ANDROID_CERT_SHA256;
  await server.restart();
  for (const name of ['apple-app-site-association', 'assetlinks.json'])
    expect((await fetch(`${server.url}/.well-known/${name}`)).status).toBe(404);
});
