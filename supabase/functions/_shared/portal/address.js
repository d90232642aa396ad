import { Refusal } from '../refusal.js';

const FUNCTION_PATH = '/functions/v1/portal';
// Supabase's own domains serve HTML as plain text, so a client would see source code.
const SHOWS_SOURCE = /\.supabase\.(co|in|red)\.?$/;

const notSetUp = (cause) =>
  new Refusal(409, `The client portal is not set up on this server: ${cause}`, 'portalNotSetUp');

/** The address if a client's browser can reach it and is shown a page there, or else null. */
function usable(address) {
  const url = URL.canParse(address) && new URL(address);
  const isPublic = url && /^https?:$/.test(url.protocol) && /\.|^localhost$/.test(url.hostname);
  return isPublic && !SHOWS_SOURCE.test(url.hostname) ? url : null;
}

/**
 * Returns `token => link`. PORTAL_URL is the web build's address, or the function on a domain
 * that serves HTML. Without it the function's own address is used, where that works.
 */
export function portalAddress({ PORTAL_URL, SUPABASE_URL }) {
  const setting = PORTAL_URL?.trim();
  const url = usable(setting || SUPABASE_URL + FUNCTION_PATH);
  if (!url) {
    throw notSetUp(
      setting
        ? 'its PORTAL_URL setting must be a full https:// address outside supabase.co.'
        : 'its PORTAL_URL setting is missing.',
    );
  }
  const page = (url.origin + url.pathname).replace(/\/+$/, '');
  if (page.endsWith(FUNCTION_PATH)) return (token) => `${page}?token=${token}`;
  // A fragment stays out of a static host's logs.
  return (token) => `${page.replace(/\/portal(\.html?)?$/, '')}/portal.htm#${token}`;
}
