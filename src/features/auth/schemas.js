import { z } from 'zod';
import { normalizeInput } from '#invoicing/input.js';
import { t } from '../../i18n';
import { rules } from '../../shared/forms/rules';

// Supabase Auth rejects a longer password, and measures it in UTF-8 bytes.
const MAX_PASSWORD_BYTES = 72;

const email = rules.email();
const newPassword = z
  .string()
  .min(8, t('auth.error.shortPassword'))
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    t('auth.error.longPassword'),
  );

const code = rules.typed((text) => {
  const value = normalizeInput(text).replace(/[\s-]/g, '');
  return /^\d{6,10}$/.test(value) ? { value } : { error: t('auth.error.codeDigits') };
});

export const schemas = {
  signIn: z.object({ email, password: z.string().min(1, t('common.field.required')) }),
  signUp: z.object({ email, password: newPassword }),
  email: z.object({ email }),
  code: z.object({ code }),
  newPassword: z.object({ password: newPassword }),
};
