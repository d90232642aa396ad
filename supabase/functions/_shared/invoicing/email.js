// The ranges admit non-ASCII letters and exclude the Unicode punctuation and symbol blocks.
const ALPHANUMERIC = String.raw`a-z\d\u00c0-\u1fff\u3040-\ud7ff`;
const LOCAL_ATOM = `[${ALPHANUMERIC}!#$%&'*+/=?^_{|}~-]+`;
const DOMAIN_LABEL = `[${ALPHANUMERIC}-]+`;
const ADDRESS = new RegExp(
  String.raw`^${LOCAL_ATOM}(\.${LOCAL_ATOM})*@${DOMAIN_LABEL}(\.${DOMAIN_LABEL})+$`,
  'i',
);

/** Whether this is exactly one bare e-mail address. */
export const isEmail = (value) =>
  typeof value === 'string' && value.length <= 254 && ADDRESS.test(value);
