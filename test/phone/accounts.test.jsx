// Runs the real Supabase SDK against a stubbed `fetch`. test/e2e covers the real server.
import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import App from '../../App';
import { deviceParts } from '../../lib/device';
import { renewSession } from '../../lib/renewSession';
import { endSession, supabase } from '../../lib/supabase';
import { saveProject } from '../../src/features/projects/api';
import { createWorkspace } from '../../src/features/workspaces/api';
import { openDevice } from '../../src/shared/db/database';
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

const user = { id: randomUUID(), email: 'sam@example.com' };
const password = randomUUID();
const refreshToken = randomUUID();

const encodeJwtSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const readKeychainText = () => [...phone.keychain.values()].join('');

function stubAuthServer() {
  const expiresAt = Math.floor(Date.now() / 1000) + 3600;
  // The padding takes the session past the keychain's 2 KB limit per value.
  const claims = { sub: user.id, exp: expiresAt, padding: 'x'.repeat(2000) };
  const session = {
    access_token: [{}, claims, {}].map(encodeJwtSegment).join('.'),
    refresh_token: refreshToken,
    expires_in: 3600,
    user,
  };
  globalThis.fetch = async (url) => {
    if (url.includes('pull_changes')) throw new TypeError('Network request failed');
    const isAuthRequest = url.includes('/auth/v1/');
    return new Response(JSON.stringify(isAuthRequest ? session : []));
  };
}

function stubServerOutage() {
  globalThis.fetch = async () => new Response('', { status: 502 });
}

async function signUp(typedPassword = password) {
  render(<App />);
  await press('New to Ridgebook? Sign up');
  await type('E-mail', user.email);
  await type('Password', typedPassword);
  await press('Create account');
}

async function signUpWithWorkspace() {
  await signUp();
  await type('Business name', 'Summit Roofing');
  await press('Create workspace');
  await screen.findByText('No projects yet');
}

async function openAccountScreen() {
  await press('More', 'tab');
  await press('Account');
}

beforeEach(stubAuthServer);
afterAll(() => supabase.auth.stopAutoRefresh());

test('sign-up rejects a password under 8 characters', async () => {
  await signUp('short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('sign-up stores the session in the keychain', async () => {
  await signUp();
  await screen.findByLabelText('Business name');

  expect(readKeychainText()).toContain(refreshToken);
});

test('the first account adopts a device-only workspace with its projects', async () => {
  const device = await openDevice(await deviceParts());
  const workspace = { name: 'Summit Roofing', currency: 'USD', taxRate: '0' };
  await saveProject(await createWorkspace(device, null, workspace), { name: 'Hail damage' });

  await signUp();
  await press('Add to my account');

  expect(await screen.findByText('Hail damage')).toBeOnTheScreen();
});

test('a signed-in user relaunches the app while the server is unavailable', async () => {
  await signUpWithWorkspace();
  screen.unmount();
  stubServerOutage();

  render(<App />);

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a user whose session is missing signs in again from the screen that needs it', async () => {
  await signUpWithWorkspace();
  // A phone restored from a backup has the database but no keychain entries.
  phone.keychain.clear();

  await openAccountScreen();
  await press(/Two-step sign-in/);
  await press('Sign in again');
  await type('Password', password);
  await press('Sign in');

  expect(await screen.findByText('Two-step sign-in is off')).toBeOnTheScreen();
});

test('sign-out clears the keychain while the server is unavailable', async () => {
  await signUpWithWorkspace();
  stubServerOutage();

  await openAccountScreen();
  await press('Sign out');
  await screen.findByText('Sign out with unsynced work?');
  await press('Sign out');

  expect(await screen.findByText('Sign in to Ridgebook')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});

test('a token refresh that completes after sign-out does not restore the session', async () => {
  await supabase.auth.signInWithPassword({ email: user.email, password });
  const fetchFromStub = globalThis.fetch;
  globalThis.fetch = async (url) => {
    if (url.includes('grant_type=refresh_token')) await endSession();
    return fetchFromStub(url);
  };

  await renewSession();

  expect(phone.keychain.size).toBe(0);
});
