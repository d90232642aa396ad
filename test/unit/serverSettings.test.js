import { serverSettings } from '../../scripts/serverSettings';

const settings = (url, key, profile) => () =>
  serverSettings({
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_KEY: key,
    EAS_BUILD_PROFILE: profile,
  });
const tokenFor = (role) =>
  `header.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;
const URL = 'https://example.com';

test('both settings, or neither, make a build', () => {
  expect(settings(` ${URL}/ `, tokenFor('anon'))()).toEqual({ url: URL, key: tokenFor('anon') });
  expect(settings('', undefined)()).toBeUndefined();
});

test.each([
  [settings(URL), /KEY is missing/],
  [settings('', 'key'), /URL is missing/],
  [settings('example.com', 'key'), /https:/],
  [settings(URL, 'sb_secret_x'), /secret key/],
  [settings(URL, tokenFor('service_role')), /secret key/],
  [settings('http://example.com', 'key', 'preview'), /cleartext HTTP/],
  [settings('', '', 'production'), /production build needs/],
])('anything else stops it with the cause %#', (build, message) => expect(build).toThrow(message));
