// The SDK is real; a few canned answers stand in for the server, which test/e2e uses itself.
import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { supabase } from '../../lib/supabase';
import { press, type } from './support/app';
import { phone } from './support/phone';

jest.mock('expo-constants', () => {
  globalThis.WebSocket ??= class {};
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'ridgebook',
    extra: { supabase: { url: 'http://127.0.0.1', key: 'key' } },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

afterAll(() => supabase.auth.stopAutoRefresh());

function answerAsServer(user) {
  const part = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const token = [part({}), part({ sub: user.id, padding: 'x'.repeat(2000) }), part({})].join('.');
  const session = { access_token: token, refresh_token: 'refresh', expires_in: 3600, user };
  globalThis.fetch = async (url) => {
    const body = String(url).includes('/signup') ? session : [];
    if (String(url).includes('pull_changes')) throw new TypeError('Network request failed');
    return {
      ok: true,
      status: 200,
      headers: new Map(),
      json: async () => body,
      text: async () => JSON.stringify(body),
    };
  };
}

test('the sign-in is kept in the keychain, opens offline, and ends offline', async () => {
  const user = { id: crypto.randomUUID(), email: 'sam@example.com' };
  answerAsServer(user);
  const firstLaunch = render(<App />);
  await press('New to Ridgebook? Sign up');
  await type('E-mail', user.email);
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('Use at least 8 characters.');
  await type('Password', crypto.randomUUID());
  await press('Create account');
  await type('Business name', 'Summit Roofing');
  await press('Create workspace');
  await screen.findByText('No projects yet');
  expect([...phone.keychain.values()].join('')).toContain('refresh_token');
  firstLaunch.unmount();

  globalThis.fetch = async () => ({
    ok: false,
    status: 502,
    headers: new Map(),
    json: async () => ({}),
    text: async () => '',
  });
  render(<App />);
  await press('More', 'tab');
  await press('Account');
  await press('Sign out');
  await screen.findByText('Sign out with unsynced work?');
  await press('Sign out');
  expect(await screen.findByText('Sign in to Ridgebook')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});
