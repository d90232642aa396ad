// The local Supabase has no second factors, and its mail is not addressable from a test. This stands
// in for those endpoints, with real TOTP codes; the SDK, the accounts and the sessions are real.
import { randomInt, randomUUID } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { newClient } from '../../support/accounts';

const HEADERS = { 'access-control-allow-origin': '*' };
const QR =
  '<?xml version="1.0"?>\n<svg width="21" height="21" xmlns="http://www.w3.org/2000/svg"><path d="M.5.5h6v6h-6zM14.5.5h6v6h-6zM.5 14.5h6v6h-6z" style="fill:none;stroke:#000"/></svg>';

const refusal = (status, code) => ({ status, json: { error_code: code, msg: code } });

/** Resolves to `{ mailbox }`, the codes sent. With `confirmation`, signing up gives no session. */
export async function standInForAuth(context, login, { confirmation = false } = {}) {
  const mailbox = [];
  const authenticator = new TOTP({ secret: new Secret() });
  let factors = [];

  const withFactors = (session) => ({ ...session, user: { ...session.user, factors } });
  const signedIn = async () => ({
    json: withFactors((await newClient().auth.signInWithPassword(login)).data.session),
  });
  const mail = () => mailbox.push(String(randomInt(1e7, 1e8)));

  async function answer(route) {
    const request = route.request();
    const call = `${request.method()} ${new URL(request.url()).pathname.split('/auth/v1/')[1].replace(/[\da-f-]{36}/, ':id')}`;
    const body = request.postDataJSON();
    switch (call) {
      case 'POST otp':
      case 'POST recover':
      case 'POST resend':
        mail();
        return { json: {} };
      case 'POST verify':
        return body.token === mailbox.at(-1) ? signedIn() : refusal(403, 'otp_expired');
      case 'POST factors':
        factors = [{ id: randomUUID(), factor_type: 'totp', status: 'unverified' }];
        return {
          json: {
            id: factors[0].id,
            type: 'totp',
            totp: { qr_code: QR, secret: authenticator.secret.base32 },
          },
        };
      case 'POST factors/:id/challenge':
        return { json: { id: randomUUID(), type: 'totp' } };
      case 'POST factors/:id/verify':
        if (authenticator.validate({ token: body.code }) === null)
          return refusal(422, 'mfa_verification_failed');
        factors[0].status = 'verified';
        return signedIn();
      case 'DELETE factors/:id':
        factors = [];
        return { json: {} };
    }

    const response = await route.fetch();
    if (response.status() !== 200) return { response };
    const json = await response.json();
    if (call === 'POST signup' && confirmation) {
      mail();
      return { json: { ...json.user, identities: [{ provider: 'email' }] } };
    }
    return { json: json.user ? withFactors(json) : { ...json, factors } };
  }

  await context.route('**/auth/v1/**', async (route) =>
    route.fulfill({ headers: HEADERS, ...(await answer(route)) }),
  );
  return { mailbox };
}
