const { mkdirSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const TEMPLATE = path.join(__dirname, 'portalPage.html');
// Not .html, which many hosts redirect to /portal and then answer with the app's own page.
const PAGE = path.join(__dirname, '../public/portal.htm');

/**
 * Writes public/portal.htm for this build's server. Expo copies `public` as it is, and the address
 * cannot come from the link: anyone could then have the dashboard's origin show a page of their own.
 */
function writePortalPage(server) {
  if (!server) return rmSync(PAGE, { force: true });
  const portal = new URL(`${server.url}/functions/v1/portal`);
  const page = readFileSync(TEMPLATE, 'utf8')
    .replaceAll('%SERVER_ORIGIN%', portal.origin)
    .replaceAll('%PORTAL_FUNCTION%', portal.href);
  mkdirSync(path.dirname(PAGE), { recursive: true });
  writeFileSync(PAGE, page);
}

module.exports = { writePortalPage };
