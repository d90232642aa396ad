export const auth = {
  signIn: 'Sign in',
  signUp: 'Create account',
  toSignUp: 'New to Ridgebook? Sign up',
  toSignIn: 'I already have an account',
  email: 'E-mail',
  password: 'Password',
  workspace: {
    title: 'Create your workspace',
    name: 'Business name',
    currency: 'Currency',
    taxRate: 'Tax rate',
    create: 'Create workspace',
  },
};
