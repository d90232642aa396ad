const URL_NAME = 'EXPO_PUBLIC_SUPABASE_URL';
const KEY_NAME = 'EXPO_PUBLIC_SUPABASE_KEY';
const STORE_PROFILES = ['preview', 'production'];

function isSecretKey(key) {
  const claims = Buffer.from(key.split('.')[1] ?? '', 'base64url').toString();
  return key.startsWith('sb_secret_') || claims.includes('service_role');
}

/** The Supabase address and key for this build, or undefined for a device-only one. */
function serverSettings(env) {
  const url = env[URL_NAME]?.trim().replace(/\/+$/, '');
  const key = env[KEY_NAME]?.trim();
  const isStoreBuild = STORE_PROFILES.includes(env.EAS_BUILD_PROFILE);
  if (!url && !key) {
    if (isStoreBuild) {
      throw new Error(`The ${env.EAS_BUILD_PROFILE} build needs ${URL_NAME} and ${KEY_NAME}.`);
    }
    return undefined;
  }
  if (!url || !key) {
    throw new Error(`${url ? KEY_NAME : URL_NAME} is missing. Set both settings, or neither.`);
  }
  if (!/^https?:\/\/\S+$/.test(url)) {
    throw new Error(`${URL_NAME} must be an address that starts with https:// or http://.`);
  }
  if (isStoreBuild && !url.startsWith('https:')) {
    throw new Error(`${URL_NAME} must start with https://: release builds block cleartext HTTP.`);
  }
  if (isSecretKey(key)) {
    throw new Error(
      `${KEY_NAME} holds a secret key, which must never ship. Use the publishable key.`,
    );
  }
  return { url, key };
}

module.exports = { serverSettings };
