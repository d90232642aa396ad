// Two-step sign-in with a time-based code.
import { t } from '../../i18n';
import { answerOf } from './failures';

export async function needsSecondStep({ auth }) {
  const { currentLevel, nextLevel } = await answerOf(auth.mfa.getAuthenticatorAssuranceLevel());
  return nextLevel === 'aal2' && currentLevel !== 'aal2';
}

export const readFactors = async ({ auth }) => (await answerOf(auth.mfa.listFactors())).totp;

/** Starts an enrollment, which counts once `checkFactorCode` accepts a code for it. */
export async function enrollFactor({ auth }) {
  const { all } = await answerOf(auth.mfa.listFactors());
  for (const { id, status } of all) {
    if (status === 'unverified') await answerOf(auth.mfa.unenroll({ factorId: id }));
  }
  const { id, totp } = await answerOf(
    auth.mfa.enroll({ factorType: 'totp', issuer: t('common.appName') }),
  );
  // The SDK puts raw SVG behind a data prefix, which image views on phones do not read.
  const svg = totp.qr_code.slice(totp.qr_code.indexOf('<svg'));
  return { id, secret: totp.secret, qrUri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

export async function checkFactorCode(supabase, code, factor) {
  const { id } = factor ?? (await readFactors(supabase))[0];
  await answerOf(supabase.auth.mfa.challengeAndVerify({ factorId: id, code }));
}

export async function dropFactor(supabase, code, factor) {
  await checkFactorCode(supabase, code, factor);
  await answerOf(supabase.auth.mfa.unenroll({ factorId: factor.id }));
}
