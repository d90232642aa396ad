import { portalAddress } from '../../supabase/functions/_shared/portal/address';

const HOSTED = 'https://abcdefgh.supabase.co';
const linkWith = (PORTAL_URL, SUPABASE_URL = HOSTED) =>
  portalAddress({ PORTAL_URL, SUPABASE_URL })('T');

test.each([
  ['https://app.example.com/portal.htm', 'https://app.example.com/portal.htm#T'],
  ['https://app.example.com/portal', 'https://app.example.com/portal.htm#T'],
  [' https://app.example.com/ ', 'https://app.example.com/portal.htm#T'],
  [
    'https://api.example.com/functions/v1/portal/',
    'https://api.example.com/functions/v1/portal?token=T',
  ],
])('PORTAL_URL %j gives %s', (setting, link) => {
  expect(linkWith(setting)).toBe(link);
});

test('without the setting, the function’s own address is used where it serves HTML', () => {
  expect(linkWith(undefined, 'https://api.example.com')).toBe(
    'https://api.example.com/functions/v1/portal?token=T',
  );
});

test.each([
  [undefined, HOSTED],
  ['', 'http://kong:8000'],
  [`${HOSTED}/functions/v1/portal`, HOSTED],
  [`${HOSTED}/storage/v1/object/public/web/portal.html`, HOSTED],
  ['app.example.com', 'https://api.example.com'],
])('PORTAL_URL %j on %s makes no link, and names the setting', (setting, server) => {
  expect(() => linkWith(setting, server)).toThrow('PORTAL_URL');
});
