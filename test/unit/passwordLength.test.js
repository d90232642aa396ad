import { schemas } from '../../src/features/auth/schemas';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

const getErrorMessage = (password) =>
  schemas.newPassword.safeParse({ password }).error?.issues[0].message;

test.each(['a'.repeat(72), 'ж'.repeat(36)])(
  'a password of 72 bytes is accepted: %s',
  (password) => {
    expect(getErrorMessage(password)).toBeUndefined();
  },
);

test.each(['a'.repeat(73), 'ж'.repeat(37)])(
  'a password over 72 bytes is rejected: %s',
  (password) => {
    expect(getErrorMessage(password)).toMatch(/at most 72 characters/);
  },
);
