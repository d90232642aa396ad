import { useState } from 'react';
import { useBackButton } from '../../components/navigation/useBackButton';
import { useSession } from '../../providers/SessionProvider';
import {
  choosePassword,
  enterMailedCode,
  enterPassword,
  mailCode,
  register,
} from '../../src/features/auth/api';
import { checkFactorCode, needsSecondStep } from '../../src/features/auth/factors';
import { schemas } from '../../src/features/auth/schemas';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import AuthStep from './AuthStep';

/** Every way in. With `onDone` it renews the sign-in of the account that is already open. */
export default function SignInFlow({ onDone }) {
  const {
    device: { supabase },
    user: current,
    setUser,
  } = useSession();
  const [state, setState] = useState({ step: 'signIn', email: current?.email ?? '' });
  const { step, email, purpose } = state;
  const go = (next, more) => setState((before) => ({ ...before, ...more, step: next }));

  useBackButton(step === 'signIn' ? null : () => go('signIn'));

  const finish = (user) => setUser(user).then(onDone);
  const afterSecondStep = (user, resetting) =>
    resetting ? go('newPassword', { user }) : finish(user);
  const afterFirstStep = async (user, resetting) =>
    (await needsSecondStep(supabase))
      ? go('factor', { user, resetting })
      : afterSecondStep(user, resetting);

  const byPassword = (enter) => async (login) => {
    const user = await enter(supabase, login);
    return user
      ? afterFirstStep(user, false)
      : go('code', { email: login.email, purpose: 'signup' });
  };

  const link = (title, next, more) => ({
    title: t(title),
    onPress: (typed) => go(next, { email: typed.email ?? email, ...more }),
  });
  const back = link('auth.toSignIn', 'signIn');
  const emailField = {
    name: 'email',
    initial: email,
    autoComplete: 'username',
    readOnly: Boolean(current),
  };
  const newPasswordField = {
    name: 'password',
    autoComplete: 'new-password',
    hint: t('auth.passwordHint'),
  };
  const codeEntry = {
    schema: schemas.code,
    fields: [{ name: 'code', autoFocus: true, large: true }],
    action: t('auth.continue'),
  };

  const steps = {
    signIn: () => ({
      title: t(current ? 'auth.signInAgain' : 'auth.welcome'),
      message: t(current ? 'auth.signInAgainHint' : 'auth.tagline'),
      schema: schemas.signIn,
      fields: [emailField, { name: 'password', autoComplete: 'current-password' }],
      action: t('auth.signIn'),
      onSubmit: byPassword(enterPassword),
      links: [
        link('auth.toCode', 'request', { purpose: 'email' }),
        link('auth.toReset', 'request', { purpose: 'recovery' }),
        current ? { title: t('auth.notNow'), onPress: onDone } : link('auth.toSignUp', 'signUp'),
      ],
    }),
    signUp: () => ({
      title: t('auth.signUpTitle'),
      message: t('auth.tagline'),
      schema: schemas.signUp,
      fields: [emailField, newPasswordField],
      action: t('auth.signUp'),
      onSubmit: byPassword(register),
    }),
    request: () => ({
      ...t(`auth.${purpose}_request`),
      schema: schemas.email,
      fields: [emailField],
      action: t('auth.sendCode'),
      onSubmit: (typed) => mailCode(supabase, typed.email, purpose).then(() => go('code', typed)),
    }),
    code: () => ({
      ...codeEntry,
      title: t('auth.codeTitle'),
      message: t('auth.codeSent', { email }),
      onSubmit: async ({ code }) =>
        afterFirstStep(
          await enterMailedCode(supabase, { email, purpose, code }),
          purpose === 'recovery',
        ),
      links: [
        {
          title: t('auth.resend'),
          onPress: () => mailCode(supabase, email, purpose).then(() => toast(t('auth.resent'))),
        },
        back,
      ],
    }),
    factor: () => ({
      ...codeEntry,
      title: t('auth.factorTitle'),
      message: t('auth.factorHint'),
      onSubmit: ({ code }) =>
        checkFactorCode(supabase, code).then(() => afterSecondStep(state.user, state.resetting)),
    }),
    newPassword: () => ({
      title: t('auth.newPasswordTitle'),
      schema: schemas.newPassword,
      fields: [{ ...newPasswordField, label: t('auth.newPassword') }],
      action: t('auth.savePassword'),
      onSubmit: ({ password }) => choosePassword(supabase, password).then(() => finish(state.user)),
    }),
  };

  return <AuthStep key={step} links={[back]} {...steps[step]()} />;
}
