/**
 * Reads an API key from `env`. The variable `keysVariable` holds a JSON object of keys by name.
 * `legacyVariable` holds the deprecated JWT key, which a project can disable, so it is used only on
 * a server that has no newer key.
 */
function getApiKey(env, keysVariable, legacyVariable) {
  const keysByName = JSON.parse(env.get(keysVariable) || '{}');
  return keysByName.default ?? Object.values(keysByName)[0] ?? env.get(legacyVariable);
}

export const getPublishableKey = (env) =>
  getApiKey(env, 'SUPABASE_PUBLISHABLE_KEYS', 'SUPABASE_ANON_KEY');

export const getSecretKey = (env) =>
  getApiKey(env, 'SUPABASE_SECRET_KEYS', 'SUPABASE_SERVICE_ROLE_KEY');
