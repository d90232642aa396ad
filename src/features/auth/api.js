import { answerOf, authRefusal } from './failures';

/** Resolves to the user, or to null when the address must first be confirmed with a code. */
export async function register({ auth }, login) {
  const { user, session } = await answerOf(auth.signUp(login));
  // With confirmation on, a known address gets a made-up user that has no identities.
  if (!session && user?.identities?.length === 0)
    throw authRefusal({ code: 'user_already_exists' });
  return session && user;
}

/** E-mails a code. `purpose` is 'signup', 'email' (to sign in) or 'recovery'. */
export function mailCode({ auth }, email, purpose) {
  if (purpose === 'signup') return answerOf(auth.resend({ type: 'signup', email }));
  if (purpose === 'recovery') return answerOf(auth.resetPasswordForEmail(email));
  return answerOf(auth.signInWithOtp({ email, options: { shouldCreateUser: false } }));
}

/** Resolves to the user, or to null after mailing a code to an address that is not confirmed yet. */
export async function enterPassword(supabase, login) {
  try {
    return (await answerOf(supabase.auth.signInWithPassword(login))).user;
  } catch (error) {
    if (error.code !== 'email_not_confirmed') throw error;
    await mailCode(supabase, login.email, 'signup');
    return null;
  }
}

export const enterMailedCode = async ({ auth }, { email, purpose, code }) =>
  (
    await answerOf(
      auth.verifyOtp({ email, token: code, type: purpose === 'recovery' ? purpose : 'email' }),
    )
  ).user;

export const choosePassword = ({ auth }, password) => answerOf(auth.updateUser({ password }));
