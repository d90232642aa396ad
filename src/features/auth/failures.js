import { Refusal } from '../../../lib/errors';
import { AUTH_TIMEOUT_MS, TIMED_OUT } from '../../../lib/timedFetch';
import { t } from '../../i18n';
import { withDeadline } from '../../shared/server/withDeadline';

/** Supabase Auth's error codes, as the sentence to show and the field to show it under. */
const REFUSALS = {
  invalid_credentials: ['wrongPassword', 'password'],
  user_already_exists: ['taken', 'email'],
  email_exists: ['taken', 'email'],
  otp_disabled: ['unknown', 'email'],
  user_not_found: ['unknown', 'email'],
  email_address_invalid: ['address', 'email'],
  email_not_confirmed: ['unconfirmed', 'email'],
  signup_disabled: ['closed', 'email'],
  user_banned: ['blocked', 'email'],
  weak_password: ['weakPassword', 'password'],
  same_password: ['samePassword', 'password'],
  otp_expired: ['wrongCode', 'code'],
  mfa_verification_failed: ['wrongFactor', 'code'],
  mfa_challenge_expired: ['wrongFactor', 'code'],
  mfa_totp_enroll_not_enabled: ['noFactors'],
  insufficient_aal: ['needsFactor'],
  over_request_rate_limit: ['tooOften'],
  over_email_send_rate_limit: ['tooOften'],
};

const ENDED = [
  'refresh_token_not_found',
  'refresh_token_already_used',
  'session_expired',
  'bad_jwt',
];

const general = (code, cause) => new Refusal(t(`common.error.${code}`), { code, cause });

export function authRefusal(error) {
  const [key, field] = REFUSALS[error.code] ?? [];
  if (key) return new Refusal(t(`auth.error.${key}`), { field, code: error.code });
  if (error.message.includes(TIMED_OUT)) return general('timeout');
  if (error.status === 0) return new Refusal(t('auth.error.offline'), { code: 'offline' });
  const ended = error.name === 'AuthSessionMissingError' || ENDED.includes(error.code);
  return general(ended ? 'signedOut' : 'server', error);
}

/** The data of an Auth call, within 15 s however many requests it makes, or a refusal to show. */
export async function answerOf(call) {
  const { data, error } = await withDeadline(call, AUTH_TIMEOUT_MS, general('timeout'));
  if (error) throw authRefusal(error);
  return data;
}
