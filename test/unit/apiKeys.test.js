import { getPublishableKey, getSecretKey } from '../../supabase/functions/_shared/apiKeys';

const LEGACY_KEYS = { SUPABASE_ANON_KEY: 'anon-jwt', SUPABASE_SERVICE_ROLE_KEY: 'service-jwt' };

const createEnv = (variables) => new Map(Object.entries({ ...LEGACY_KEYS, ...variables }));

test('functions prefer the default publishable and secret keys to the legacy keys', () => {
  const env = createEnv({
    SUPABASE_PUBLISHABLE_KEYS: '{"web":"sb_publishable_web","default":"sb_publishable_default"}',
    SUPABASE_SECRET_KEYS: '{"default":"sb_secret_default"}',
  });
  expect(getPublishableKey(env)).toBe('sb_publishable_default');
  expect(getSecretKey(env)).toBe('sb_secret_default');
});

test('functions use a named key after the default key is rotated out', () => {
  const env = createEnv({ SUPABASE_SECRET_KEYS: '{"rotated":"sb_secret_rotated"}' });
  expect(getSecretKey(env)).toBe('sb_secret_rotated');
});

test('functions use the legacy keys on a server that has no other keys', () => {
  const env = createEnv({ SUPABASE_SECRET_KEYS: '{}' });
  expect(getPublishableKey(env)).toBe('anon-jwt');
  expect(getSecretKey(env)).toBe('service-jwt');
});
